import { MonitoringEvent } from '@homework/core';
import type { LearnerTransaction } from '../account/with-learner';
import { type Api, NO_CONTENT } from '../http/api';
import { limitRate } from '../rate-limits/rate-limits';
import { notFound } from '../refusal';

async function recordEvent(tx: LearnerTransaction, event: MonitoringEvent): Promise<void> {
  const known = await tx.db
    .selectFrom('events')
    .select('userId')
    .where('id', '=', event.id)
    .executeTakeFirst();
  if (known?.userId === tx.userId) return;
  await limitRate(tx, 'events');
  await tx.db
    .insertInto('events')
    .values({ ...event, userId: tx.userId, createdAt: tx.now })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirstOrThrow(notFound);
}

export function eventRoutes(api: Api): void {
  api.post(
    '/events',
    { schema: { body: MonitoringEvent, response: NO_CONTENT } },
    async ({ caller, body }, reply) => {
      await caller.write((tx) => recordEvent(tx, body));
      return reply.code(204).send();
    },
  );
}
