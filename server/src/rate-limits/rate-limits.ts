import { sql } from 'kysely';
import type { LearnerTransaction } from '../account/with-learner';
import { HOUR_MS, MINUTE_MS, shifted } from '../clock';
import type { Context } from '../context';
import { Refusal } from '../refusal';
import type { RateLimits } from './default-rate-limits';

/** Counts one use by `subject`, in an hour that starts with the first, and refuses past the limit. */
export async function limitRateOf(
  { db, clock, config }: Context,
  subject: string,
  action: keyof RateLimits,
): Promise<void> {
  const now = clock.now();
  const hourIsOver = sql`rate_limits.expires_at <= ${now}`;
  const { uses, expiresAt } = await db
    .insertInto('rateLimits')
    .values({ subject, action, uses: 1, expiresAt: shifted(now, HOUR_MS) })
    .onConflict((conflict) =>
      conflict.columns(['subject', 'action']).doUpdateSet({
        uses: sql`case when ${hourIsOver} then 1 else rate_limits.uses + 1 end`,
        expiresAt: sql`case when ${hourIsOver} then excluded.expires_at else rate_limits.expires_at end`,
      }),
    )
    .returning(['uses', 'expiresAt'])
    .executeTakeFirstOrThrow();

  if (uses > config.rateLimits[action]) {
    const minutes = Math.ceil((expiresAt.getTime() - now.getTime()) / MINUTE_MS);
    throw new Refusal('rate_limited', `Too many requests. Try again in ${minutes} min.`);
  }
}

/** The count is part of the transaction, so a write that is refused later uses nothing up. */
export function limitRate(tx: LearnerTransaction, action: keyof RateLimits): Promise<void> {
  return limitRateOf(tx, tx.userId, action);
}
