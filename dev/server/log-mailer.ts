import type { Mailer } from '../../server/src/auth/mailer';

export function createLogMailer(): Mailer {
  return { send: async ({ to, code }) => console.log(`Sign-in code for ${to}: ${code}`) };
}
