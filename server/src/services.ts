import type { FastifyInstance } from 'fastify';
import type { Logger } from 'pino';
import type { AdVerifier } from './ads/ad-verifier';
import type { Mailer } from './auth/mailer';
import type { Clock } from './clock';
import type { StudyModel } from './model/study-model';
import type { Entitlements, Subscriptions } from './premium/subscriptions';

/** What an entry point hands in. */
export interface Services {
  clock: Clock;
  log: Logger;
  mailer: Mailer;
  model: StudyModel;
  createSubscriptions: (entitlements: Entitlements) => Subscriptions;
  /** Null where there is no ad network. */
  adVerifier: AdVerifier | null;
  /** Runs before any route is added, for plugins and hooks. */
  extendApi?: (app: FastifyInstance) => void;
}
