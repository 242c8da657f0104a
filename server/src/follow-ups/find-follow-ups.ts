import type { FollowUp, Thread } from '@homework/core';
import type { Scope } from '../account/with-learner';
import type { Row } from '../db/tables';
import { notFound } from '../refusal';

export function toFollowUp(row: Row<'followUps'>): FollowUp {
  return { ...row, createdAt: row.createdAt.toISOString() };
}

export async function followUpIfAny({ db, userId }: Scope, id: string): Promise<FollowUp | undefined> {
  const row = await db
    .selectFrom('followUps')
    .selectAll()
    .where((eb) => eb.and({ id, userId }))
    .executeTakeFirst();
  return row && toFollowUp(row);
}

export async function findFollowUp(scope: Scope, id: string): Promise<FollowUp> {
  const followUp = await followUpIfAny(scope, id);
  if (!followUp) throw notFound();
  return followUp;
}

/** Oldest first. Failed ones are left out, as they have given their slot back. */
export async function findFollowUpsOf({ db, userId }: Scope, explanationIds: string[]): Promise<FollowUp[]> {
  const rows = await db
    .selectFrom('followUps')
    .selectAll()
    .where('userId', '=', userId)
    .where('explanationId', 'in', explanationIds)
    .where('status', '!=', 'failed')
    .orderBy('serial')
    .execute();
  return rows.map(toFollowUp);
}

export async function findThreads(scope: Scope, explanationIds: string[]): Promise<Thread[]> {
  const threads = Map.groupBy(
    await findFollowUpsOf(scope, explanationIds),
    ({ explanationId }) => explanationId,
  );
  return explanationIds.map((explanationId) => ({
    explanationId,
    followUps: threads.get(explanationId) ?? [],
  }));
}
