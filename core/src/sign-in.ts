import { z } from 'zod';
import { TimeZone } from './account';
import { Id } from './fields';

export const SIGN_IN_CODE = { digits: 6, validMinutes: 10, wrongTries: 5 } as const;

// Keyboards and mail programs add spaces, invisible marks and full-width forms.
const tidy = (text: string): string => text.normalize('NFKC').replace(/[\s\p{Cf}]/gu, '');

export const Email = z.string().overwrite(tidy).toLowerCase().max(254).check(z.email());

export const SignInCode = z
  .string()
  .overwrite((text) => tidy(text).replaceAll('-', ''))
  .regex(/^\d{6}$/, 'The code has six digits');

export const CodeRequest = z.object({ email: Email, language: z.string().max(35).default('en') });
export type CodeRequest = z.infer<typeof CodeRequest>;

export const SessionRequest = CodeRequest.extend({ code: SignInCode, timeZone: TimeZone });
export type SessionRequest = z.infer<typeof SessionRequest>;

export const Session = z.object({ token: z.string(), userId: Id });
export type Session = z.infer<typeof Session>;
