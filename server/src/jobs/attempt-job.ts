import type { Job } from 'pg-boss';
import { withLearnerIfAny } from '../account/with-learner';
import type { Context } from '../context';
import { ModelFailure } from '../model/study-model';
import { Refusal } from '../refusal';
import { isStillHeld, takeJob } from './job-table';
import type { ModelJob } from './model-job';
import type { Settlement } from './task';
import { TASKS } from './tasks';

// A job is tried again after a crash, a restart or a database error. One that keeps causing them must end.
const MOST_ATTEMPTS = 5;

/** Deletes the job and stores its outcome in one transaction, unless the job is no longer this attempt's. */
export async function settleJob(context: Context, job: Job<ModelJob>, settlement: Settlement): Promise<void> {
  const hasAccount = await withLearnerIfAny(context, job.data.userId, async (tx) => {
    if (await takeJob(tx.db, job)) await settlement(tx);
  });
  if (!hasAccount) await takeJob(context.db, job);
}

/** Null if the attempt was interrupted, and so has nothing to store. */
async function outcomeOf(
  context: Context,
  job: Job<ModelJob>,
  signal: AbortSignal,
): Promise<Settlement | null> {
  const { kind, userId, recordId } = job.data;
  const failure: Settlement = (tx) => TASKS[kind].fail(tx, job.data);
  if (job.retryCount >= MOST_ATTEMPTS) return failure;
  try {
    return await TASKS[kind].perform({
      ...context,
      userId,
      job: job.data,
      signal,
      isStillHeld: isStillHeld(job),
    });
  } catch (err) {
    if (signal.aborted) return null;
    // The record was cancelled or deleted just as its job was picked up.
    if (err instanceof Refusal) return failure;
    if (!(err instanceof ModelFailure)) throw err;
    context.log.warn({ err, kind, recordId }, 'The model failed');
    return failure;
  }
}

/** Aborts as soon as any process drops the job. Aborting it ends the watch. */
function watchForDrop({ db, notices, log }: Context, job: Job<ModelJob>): AbortController {
  const watch = new AbortController();
  async function check(): Promise<void> {
    const { held } = await db.selectNoFrom(isStillHeld(job).as('held')).executeTakeFirstOrThrow();
    if (!held) watch.abort();
  }
  const unsubscribe = notices.subscribe([job.id], () => {
    check().catch((err: unknown) => log.warn({ err }, 'Could not check on a running job'));
  });
  watch.signal.addEventListener('abort', unsubscribe);
  return watch;
}

export async function attemptJob(context: Context, job: Job<ModelJob>): Promise<void> {
  const watch = watchForDrop(context, job);
  try {
    const settlement = await outcomeOf(context, job, AbortSignal.any([job.signal, watch.signal]));
    if (settlement) await settleJob(context, job, settlement);
  } catch (err) {
    context.log.error({ err, kind: job.data.kind, recordId: job.data.recordId }, 'A job will be tried again');
    // pg-boss stores what is thrown with the job, and the real error may quote study content.
    throw new Error('See the server log.');
  } finally {
    watch.abort();
  }
}
