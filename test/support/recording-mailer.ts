import assert from 'node:assert';
import type { Mailer, SignInMail } from '../../server/src/auth/mailer';
import { Email } from '@homework/core';

export interface RecordingMailer extends Mailer {
  sent: SignInMail[];
  /** The latest code that was sent to the address. */
  codeFor(email: string): string;
}

export function createRecordingMailer(): RecordingMailer {
  const sent: SignInMail[] = [];
  return {
    sent,
    async send(mail) {
      sent.push(mail);
    },
    codeFor(email) {
      const address = Email.parse(email);
      const mail = sent.findLast(({ to }) => to === address);
      assert(mail, `No code was sent to ${address}`);
      return mail.code;
    },
  };
}
