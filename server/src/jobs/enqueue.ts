import { type ConnectionOptions, fromKysely, type SendOptions } from 'pg-boss';
import type { LearnerTransaction } from '../account/with-learner';
import { Refusal } from '../refusal';
import { type Backlog, findBacklog } from './job-table';
import { MODEL_QUEUE, type ModelJob, PRIORITY, type Urgency } from './model-job';

type NewJob = Omit<ModelJob, 'userId'>;

const LARGEST_SHARE_OF_QUEUE = 0.5;

/** Makes a pg-boss call part of the transaction, so that a job and its charge stand or fall together. */
export function within(tx: LearnerTransaction): ConnectionOptions {
  return { db: fromKysely(tx.db.withoutPlugins()) };
}

// Everyone's first job goes before anyone's second, so one busy learner cannot starve the others.
function priorityOf(urgency: Urgency, backlog: Backlog): number {
  return PRIORITY[urgency] - backlog.own;
}

async function send(tx: LearnerTransaction, job: NewJob, options: SendOptions): Promise<void> {
  const data: ModelJob = { ...job, userId: tx.userId };
  await tx.boss.send(MODEL_QUEUE, data, { ...options, ...within(tx), singletonKey: job.recordId });
}

export async function requireRoomInQueue(tx: LearnerTransaction): Promise<Backlog> {
  const backlog = await findBacklog(tx);
  const limit = tx.config.modelQueueLimit;
  if (backlog.all >= limit || backlog.own >= limit * LARGEST_SHARE_OF_QUEUE) {
    throw new Refusal('busy', 'Busy, try again shortly.');
  }
  return backlog;
}

/** Queues new work that a learner waits for, or refuses it if the queue is full. */
export async function admitJob(tx: LearnerTransaction, job: NewJob): Promise<void> {
  await send(tx, job, { priority: priorityOf('awaited', await requireRoomInQueue(tx)) });
}

/** Queues work however full the queue is. */
export async function enqueueJob(
  tx: LearnerTransaction,
  job: NewJob,
  urgency: Urgency,
  afterSeconds = 0,
): Promise<void> {
  await send(tx, job, { priority: priorityOf(urgency, await findBacklog(tx)), startAfter: afterSeconds });
}

/** Moves a record's job forward, now that the learner waits for it. A job that has started just goes on. */
export async function hurryJob(tx: LearnerTransaction, recordId: string): Promise<void> {
  const backlog = await findBacklog(tx);
  // The job is itself part of the backlog.
  const priority = priorityOf('awaited', { ...backlog, own: Math.max(backlog.own - 1, 0) });
  await tx.boss.update(MODEL_QUEUE, undefined, { ...within(tx), singletonKey: recordId, priority });
}
