import { randomInt } from 'node:crypto';
import { closestLanguage, type CodeRequest, SIGN_IN_CODE } from '@homework/core';
import { MINUTE_MS, shifted } from '../clock';
import type { Context } from '../context';
import { limitRateOf } from '../rate-limits/rate-limits';
import { Refusal } from '../refusal';
import { keyedHash } from './keyed-hash';
import { signInMail } from './sign-in-mail';

const { digits, validMinutes, wrongTries } = SIGN_IN_CODE;

export function newCode(): string {
  return String(randomInt(10 ** digits)).padStart(digits, '0');
}

/** Earlier codes stay valid, as the first email may only be slow. */
export async function sendCode(context: Context, { email, language }: CodeRequest): Promise<void> {
  const { db, config, clock, mailer } = context;
  const addressHash = keyedHash(config, email);
  await limitRateOf(context, addressHash, 'codesPerAddress');

  const code = newCode();
  const expiresAt = shifted(clock.now(), validMinutes * MINUTE_MS);
  await db
    .insertInto('signInCodes')
    .values({ addressHash, codeHash: keyedHash(config, email, code), expiresAt })
    .execute();
  await mailer.send(signInMail(email, code, closestLanguage([language])));
}

/**
 * Spends all the codes of an address if one matches. It runs in a transaction, and returns its refusal
 * because throwing would undo the count of wrong tries.
 */
export async function spendCode(
  { db, config, clock }: Context,
  email: string,
  code: string,
): Promise<Refusal | null> {
  const addressHash = keyedHash(config, email);
  const codeHash = keyedHash(config, email, code);
  const sent = await db
    .selectFrom('signInCodes')
    .selectAll()
    .where('addressHash', '=', addressHash)
    .orderBy('serial')
    .forUpdate()
    .execute();
  const valid = sent.filter((row) => row.expiresAt > clock.now());

  // One worn-out code blocks the newer ones until it expires, so asking again wins no more guesses.
  if (valid.some((row) => row.wrongTries >= wrongTries)) {
    return new Refusal(
      'too_many_tries',
      `Too many wrong codes. Ask for a new one in ${validMinutes} minutes.`,
    );
  }
  if (valid.some((row) => row.codeHash === codeHash)) {
    await db.deleteFrom('signInCodes').where('addressHash', '=', addressHash).execute();
    return null;
  }
  if (valid.length === 0 || sent.some((row) => row.codeHash === codeHash)) {
    return new Refusal('expired_code', 'This code has expired or was used. Ask for a new one.');
  }
  await db
    .updateTable('signInCodes')
    .set((eb) => ({ wrongTries: eb('wrongTries', '+', 1) }))
    .where('addressHash', '=', addressHash)
    .execute();
  return new Refusal('wrong_code', 'This is not the code that was sent.');
}
