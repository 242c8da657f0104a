import { type Language, SIGN_IN_CODE } from '@homework/core';
import type { SignInMail } from './mailer';

const minutes = SIGN_IN_CODE.validMinutes;

const en = {
  subject: 'Your Homework Explanation sign-in code',
  enter: 'Enter this code in the app to sign in:',
  validity: `It works once and is valid for ${minutes} minutes.`,
  notYou: 'If you did not ask for it, you can ignore this email.',
};

const WORDING: Record<Language, typeof en> = {
  en,
  es: {
    subject: 'Tu código de acceso a Homework Explanation',
    enter: 'Escribe este código en la app para iniciar sesión:',
    validity: `Sirve una sola vez y es válido durante ${minutes} minutos.`,
    notYou: 'Si no lo has pedido, puedes ignorar este correo.',
  },
  fr: {
    subject: 'Votre code de connexion à Homework Explanation',
    enter: 'Saisissez ce code dans l’application pour vous connecter :',
    validity: `Il ne sert qu’une fois et reste valable ${minutes} minutes.`,
    notYou: 'Si vous ne l’avez pas demandé, vous pouvez ignorer cet e-mail.',
  },
  de: {
    subject: 'Dein Anmeldecode für Homework Explanation',
    enter: 'Gib diesen Code in der App ein, um dich anzumelden:',
    validity: `Er funktioniert einmal und ist ${minutes} Minuten gültig.`,
    notYou: 'Wenn du ihn nicht angefordert hast, kannst du diese E-Mail ignorieren.',
  },
  'pt-BR': {
    subject: 'Seu código de acesso ao Homework Explanation',
    enter: 'Digite este código no app para entrar:',
    validity: `Ele funciona uma única vez e vale por ${minutes} minutos.`,
    notYou: 'Se você não pediu o código, pode ignorar este e-mail.',
  },
  ja: {
    subject: 'Homework Explanation のサインインコード',
    enter: 'アプリに次のコードを入力してサインインしてください。',
    validity: `このコードは1回のみ使用でき、有効期限は${minutes}分です。`,
    notYou: 'お心当たりがない場合は、このメールを無視してください。',
  },
  ko: {
    subject: 'Homework Explanation 로그인 코드',
    enter: '앱에 다음 코드를 입력해 로그인하세요.',
    validity: `이 코드는 한 번만 사용할 수 있으며 ${minutes}분 동안 유효합니다.`,
    notYou: '요청하지 않으셨다면 이 메일을 무시하셔도 됩니다.',
  },
  'zh-Hans': {
    subject: '你的 Homework Explanation 登录验证码',
    enter: '请在应用中输入以下验证码登录：',
    validity: `验证码仅可使用一次，${minutes} 分钟内有效。`,
    notYou: '如果这不是你本人的操作，请忽略此邮件。',
  },
};

export function signInMail(to: string, code: string, language: Language): SignInMail {
  const { subject, enter, validity, notYou } = WORDING[language];
  return { to, code, subject, text: `${enter}\n\n${code}\n\n${validity}\n${notYou}\n` };
}
