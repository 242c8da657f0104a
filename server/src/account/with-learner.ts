import { type Entitlement, limitsFor, type TierLimits } from '@homework/core';
import type { Context } from '../context';
import type { Database } from '../db/database';
import type { Row } from '../db/tables';
import { Refusal, unauthorized } from '../refusal';

/** Whose records a query may touch. */
export interface Scope {
  db: Database;
  userId: string;
}

/** A learner and their plan at one moment. */
export interface Standing extends Context, Scope {
  learner: Row<'users'>;
  now: Date;
  isPremium: boolean;
  limits: TierLimits;
}

/** Its `db` is a transaction that holds the learner's lock. */
export interface LearnerTransaction extends Standing {
  locked: true;
}

export function entitlementOf(learner: Row<'users'>, now: Date): Entitlement {
  const isPremium = learner.premiumExpiresAt !== null && learner.premiumExpiresAt > now;
  return {
    isPremium,
    premiumPlan: isPremium ? learner.premiumPlan : null,
    premiumExpiresAt: learner.premiumExpiresAt?.toISOString() ?? null,
  };
}

function standingOf(context: Context, learner: Row<'users'>): Standing {
  const now = context.clock.now();
  const { isPremium } = entitlementOf(learner, now);
  return { ...context, userId: learner.id, learner, now, isPremium, limits: limitsFor(isPremium) };
}

export function findLearner({ db, userId }: Scope): Promise<Row<'users'>> {
  return db.selectFrom('users').selectAll().where('id', '=', userId).executeTakeFirstOrThrow(unauthorized);
}

export async function findStanding(context: Context, userId: string): Promise<Standing> {
  return standingOf(context, await findLearner({ db: context.db, userId }));
}

/**
 * Every write to a learner's records goes through here, and so they happen one at a time. That makes each
 * cap hold under races, and makes sync revisions commit in the order in which they were taken.
 */
export function withLearner<Result>(
  context: Context,
  userId: string,
  write: (tx: LearnerTransaction) => Promise<Result>,
): Promise<Result> {
  return context.db.transaction().execute(async (db) => {
    const learner = await db
      .selectFrom('users')
      .selectAll()
      .where('id', '=', userId)
      .forUpdate()
      .executeTakeFirstOrThrow(unauthorized);
    return write({ ...standingOf(context, learner), db, locked: true });
  });
}

/** For background work, which may outlive the account. Resolves to whether the account was still there. */
export async function withLearnerIfAny(
  context: Context,
  userId: string,
  write: (tx: LearnerTransaction) => Promise<void>,
): Promise<boolean> {
  try {
    await withLearner(context, userId, write);
    return true;
  } catch (error) {
    if (error instanceof Refusal && error.code === 'unauthorized') return false;
    throw error;
  }
}
