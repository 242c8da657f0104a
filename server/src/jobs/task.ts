import type { RawBuilder } from 'kysely';
import type { LearnerTransaction, Scope } from '../account/with-learner';
import type { Context } from '../context';
import type { ModelJob } from './model-job';

/** One worker's try at one job. */
export interface Attempt extends Context, Scope {
  job: ModelJob;
  /** Aborts when the work is no longer wanted, or no longer this worker's. */
  signal: AbortSignal;
  /** The condition for any write before the settlement, as another worker may have taken over. */
  isStillHeld: RawBuilder<boolean>;
}

/** Stores a job's outcome. Of all the attempts at a job, at most one gets to settle. */
export type Settlement = (tx: LearnerTransaction) => Promise<void>;

/** One kind of model work. */
export interface Task {
  /** Asks the model. It holds no lock or connection while it waits. */
  perform(attempt: Attempt): Promise<Settlement>;
  fail(tx: LearnerTransaction, job: ModelJob): Promise<void>;
}
