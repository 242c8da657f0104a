import { randomUUID } from 'node:crypto';
import { closestLanguage, Id, type Session, type SessionRequest } from '@homework/core';
import { jwtVerify, SignJWT } from 'jose';
import { z } from 'zod';
import { DAY_MS, shifted } from '../clock';
import type { Context } from '../context';
import type { Row } from '../db/tables';
import { Refusal, unauthorized } from '../refusal';
import { spendCode } from './sign-in-codes';

// Longer than a school year. A token is backed by a row, so it can be ended at any time.
const SESSION_DAYS = 400;

const Claims = z.object({ sub: Id, jti: Id });

async function openSession({ db, config, clock }: Context, request: SessionRequest): Promise<Session> {
  const { email, timeZone, language } = request;
  const now = clock.now();
  const { id: userId } = await db
    .insertInto('users')
    .values({ email, timeZone, displayLanguage: closestLanguage([language]), createdAt: now })
    .onConflict((conflict) => conflict.column('email').doUpdateSet({ timeZone }))
    .returning('id')
    .executeTakeFirstOrThrow();

  const session = { id: randomUUID(), userId, expiresAt: shifted(now, SESSION_DAYS * DAY_MS) };
  await db.insertInto('sessions').values(session).execute();
  const token = await new SignJWT({ sub: userId, jti: session.id })
    .setProtectedHeader({ alg: 'HS256' })
    .setExpirationTime(session.expiresAt)
    .sign(Buffer.from(config.jwtSecret));
  return { token, userId };
}

/** The first sign-in of an address creates its account. */
export async function signIn(context: Context, request: SessionRequest): Promise<Session> {
  const outcome = await context.db.transaction().execute(async (db) => {
    const refusal = await spendCode({ ...context, db }, request.email, request.code);
    return refusal ?? openSession({ ...context, db }, request);
  });
  if (outcome instanceof Refusal) throw outcome;
  return outcome;
}

async function claimsOf({ config, clock }: Context, token: string): Promise<z.infer<typeof Claims>> {
  try {
    const options = { algorithms: ['HS256'], currentDate: clock.now() };
    const { payload } = await jwtVerify(token, Buffer.from(config.jwtSecret), options);
    return Claims.parse(payload);
  } catch {
    throw unauthorized();
  }
}

export async function findSession(context: Context, token: string): Promise<Row<'sessions'>> {
  const { sub, jti } = await claimsOf(context, token);
  const session = await context.db
    .selectFrom('sessions')
    .selectAll()
    .where('id', '=', jti)
    .where('userId', '=', sub)
    .executeTakeFirst();
  if (session) return session;

  // A phone keeps its unsent work when a session ends, but must wipe its copy when the account is gone.
  const account = await context.db.selectFrom('users').select('id').where('id', '=', sub).executeTakeFirst();
  throw account ? unauthorized() : new Refusal('account_deleted', 'This account was deleted.');
}
