// The questions that pg-boss has no call for, asked of its job table. Settled jobs are deleted, so it is small.
import { type RawBuilder, sql } from 'kysely';
import type { JobAttempt } from 'pg-boss';
import type { LearnerTransaction } from '../account/with-learner';
import type { Database } from '../db/database';
import { NOTICE_CHANNEL } from '../db/notices';
import { MODEL_QUEUE, type ModelJob, PRIORITY } from './model-job';

/** Jobs that wait for a slot: everyone's, and this learner's. Quizzes prepared ahead do not count. */
export interface Backlog {
  all: number;
  own: number;
}

export async function findBacklog({ db, userId }: LearnerTransaction): Promise<Backlog> {
  const { rows } = await sql<Backlog>`
    select count(*) as all, count(*) filter (where data ->> 'userId' = ${userId}) as own
    from pgboss.job
    where name = ${MODEL_QUEUE} and state < 'active' and not blocked
      and priority > ${PRIORITY.whenIdle} and start_after <= clock_timestamp()`.execute(db);
  return rows[0] ?? { all: 0, own: 0 };
}

function heldBy({ id, retryCount }: JobAttempt): RawBuilder<boolean> {
  return sql`name = ${MODEL_QUEUE} and id = ${id} and retry_count = ${retryCount} and state = 'active'`;
}

/** False once the job was settled, dropped or given to another worker. */
export function isStillHeld(attempt: JobAttempt): RawBuilder<boolean> {
  return sql`exists (select from pgboss.job where ${heldBy(attempt)})`;
}

/** Deletes the job if this attempt still holds it, and says whether it did. */
export async function takeJob(db: Database, attempt: JobAttempt): Promise<boolean> {
  const { rows } = await sql`delete from pgboss.job where ${heldBy(attempt)} returning id`.execute(db);
  return rows.length > 0;
}

/** Deletes the learner's matching jobs, and tells any worker that runs one to abort its model call. */
export async function dropJobs({ db, userId }: LearnerTransaction, match: Partial<ModelJob>): Promise<void> {
  await sql`
    with dropped as (
      delete from pgboss.job where name = ${MODEL_QUEUE} and data @> ${JSON.stringify({ ...match, userId })}
      returning id)
    select pg_notify(${NOTICE_CHANNEL}, id::text) from dropped`.execute(db);
}
