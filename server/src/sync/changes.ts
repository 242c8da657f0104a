import type { LearnerTransaction } from '../account/with-learner';
import type { Row } from '../db/tables';
import { notFound } from '../refusal';

export type ChangeKind = Row<'changes'>['kind'];

/** False if the learner has used this id before: the write is a repeat, or its record was deleted since. */
export async function recordCreation(
  { db, userId }: LearnerTransaction,
  kind: ChangeKind,
  recordId: string,
): Promise<boolean> {
  const created = await db
    .insertInto('changes')
    .values({ userId, kind, recordId })
    .onConflict((conflict) => conflict.doNothing())
    .returning('recordId')
    .executeTakeFirst();
  return created !== undefined;
}

/** Moves the record to the end of the learner's sync feed. */
export async function recordChange(
  { db, userId }: LearnerTransaction,
  kind: ChangeKind,
  recordId: string,
  { deleted } = { deleted: false },
): Promise<void> {
  await db
    .insertInto('changes')
    .values({ userId, kind, recordId, deleted })
    .onConflict((conflict) =>
      conflict
        .columns(['recordId', 'kind', 'userId'])
        .doUpdateSet((eb) => ({ deleted, revision: eb.ref('excluded.revision') })),
    )
    .execute();
}

export async function isRecorded(
  { db, userId }: LearnerTransaction,
  kind: ChangeKind,
  recordId: string,
): Promise<boolean> {
  const change = await db
    .selectFrom('changes')
    .select('recordId')
    .where((eb) => eb.and({ userId, kind, recordId }))
    .executeTakeFirst();
  return change !== undefined;
}

/** Deleting again is fine for a record that was once the learner's, and for no other. */
export async function requireOnceOwned(
  tx: LearnerTransaction,
  kind: ChangeKind,
  recordId: string,
): Promise<void> {
  if (!(await isRecorded(tx, kind, recordId))) throw notFound();
}
