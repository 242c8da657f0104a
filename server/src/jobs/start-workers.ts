import { delay } from 'es-toolkit';
import type { Job, JobFetchOptions } from 'pg-boss';
import type { Context } from '../context';
import { requeueQuiz } from '../quizzes/start-quiz';
import { attemptJob, settleJob } from './attempt-job';
import { MODEL_QUEUE, type ModelJob, PRIORITY } from './model-job';
import { trackModelLoad } from './model-load';

// The gap between two jobs of a backlog is shorter than this, and is no idle spell.
const SHORTEST_IDLE_SPELL_MS = 100;
const REST_AFTER_GIVING_WAY_MS = 300;

async function addWorker(
  { boss }: Context,
  priorities: Pick<JobFetchOptions, 'minPriority' | 'maxPriority'>,
  handle: (job: Job<ModelJob>) => Promise<void>,
): Promise<void> {
  const options = { ...priorities, notifyPollingIntervalSeconds: 2 };
  const workerId: string = await boss.work<ModelJob>(MODEL_QUEUE, options, async (jobs) => {
    // Makes the worker look for its next job at once, where it would sleep first.
    boss.notifyWorker(workerId);
    for (const job of jobs) await handle(job);
  });
}

async function prepareQuizWhileIdle(
  context: Context,
  job: Job<ModelJob>,
  idleSpell: AbortSignal,
): Promise<void> {
  if (!idleSpell.aborted) await delay(SHORTEST_IDLE_SPELL_MS);
  if (!idleSpell.aborted)
    await attemptJob(context, { ...job, signal: AbortSignal.any([job.signal, idleSpell]) });
  if (idleSpell.aborted) {
    await settleJob(context, job, (tx) => requeueQuiz(tx, job.data.recordId));
    await delay(REST_AFTER_GIVING_WAY_MS);
  }
}

/**
 * One worker for each model slot, and one more that prepares quizzes. That one takes no slot from anybody:
 * its model call is aborted the moment the others have work.
 */
export async function startWorkers(context: Context): Promise<void> {
  const slots = context.config.modelConcurrency;
  const load = trackModelLoad(slots);
  for (let slot = 0; slot < slots; slot += 1) {
    await addWorker(context, { minPriority: PRIORITY.whenIdle + 1 }, (job) =>
      load.occupySlot(() => attemptJob(context, job)),
    );
  }
  await addWorker(context, { maxPriority: PRIORITY.whenIdle }, (job) =>
    prepareQuizWhileIdle(context, job, load.idleSpell()),
  );
}
