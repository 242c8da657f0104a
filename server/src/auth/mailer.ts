export interface SignInMail {
  to: string;
  code: string;
  subject: string;
  text: string;
}

export interface Mailer {
  send(mail: SignInMail): Promise<void>;
}
