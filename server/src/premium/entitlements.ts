import { entitlementOf, findLearner } from '../account/with-learner';
import { DAY_MS, shifted } from '../clock';
import type { Context } from '../context';
import { unauthorized } from '../refusal';
import type { Entitlements } from './subscriptions';

export function createEntitlements({ db, clock }: Pick<Context, 'db' | 'clock'>): Entitlements {
  return {
    find: async (userId) => entitlementOf(await findLearner({ db, userId }), clock.now()),

    async grant(userId, plan, days) {
      const now = clock.now();
      const learner = await db
        .updateTable('users')
        .set({ premiumPlan: plan, premiumExpiresAt: shifted(now, days * DAY_MS) })
        .where('id', '=', userId)
        .returningAll()
        .executeTakeFirstOrThrow(unauthorized);
      return entitlementOf(learner, now);
    },
  };
}
