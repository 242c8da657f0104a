import { CodeRequest, Session, SessionRequest } from '@homework/core';
import { withLearner } from '../account/with-learner';
import type { Context } from '../context';
import { type Api, NO_CONTENT } from '../http/api';
import { limitRateOf } from '../rate-limits/rate-limits';
import { keyedHash } from './keyed-hash';
import { findSession, signIn } from './sessions';
import { sendCode } from './sign-in-codes';

export function signInRoutes(api: Api, context: Context): void {
  api.post(
    '/auth/code',
    { schema: { security: [], body: CodeRequest, response: NO_CONTENT } },
    async ({ ip, body }, reply) => {
      await limitRateOf(context, keyedHash(context.config, ip), 'codesPerNetwork');
      await sendCode(context, body);
      return reply.code(204).send();
    },
  );

  api.post(
    '/auth/session',
    { schema: { security: [], body: SessionRequest, response: { 200: Session } } },
    async ({ ip, body }) => {
      await limitRateOf(context, keyedHash(context.config, ip), 'signInsPerNetwork');
      return signIn(context, body);
    },
  );
}

/** Refuses a call without a valid token, before its body is read. */
export function requireSession(api: Api, context: Context): void {
  api.decorateRequest('caller');
  api.addHook('onRequest', async (request) => {
    const token = request.headers.authorization?.match(/^Bearer +(\S+)$/i)?.[1] ?? '';
    const { id: sessionId, userId } = await findSession(context, token);
    request.caller = {
      db: context.db,
      userId,
      sessionId,
      write: (write) => withLearner(context, userId, write),
    };
  });
}

export function signOutRoute(api: Api): void {
  api.delete('/auth/session', { schema: { response: NO_CONTENT } }, async ({ caller }, reply) => {
    await caller.db.deleteFrom('sessions').where('id', '=', caller.sessionId).execute();
    return reply.code(204).send();
  });
}
