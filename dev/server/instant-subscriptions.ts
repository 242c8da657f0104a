import type { Offer } from '@homework/core';
import { type Entitlements, PLAN_DAYS, type Subscriptions } from '../../server/src/premium/subscriptions';

const OFFERS: Offer[] = [
  { plan: 'monthly', productId: 'premium_monthly', price: 7.99, currency: 'USD' },
  { plan: 'annual', productId: 'premium_annual', price: 59.99, currency: 'USD' },
];

/** A store that takes no money and grants premium at once. */
export function createInstantSubscriptions(entitlements: Entitlements): Subscriptions {
  return {
    offers: async () => OFFERS,
    getEntitlement: entitlements.find,
    restore: entitlements.find,
    async purchase(userId, plan) {
      const held = await entitlements.find(userId);
      return held.premiumPlan === plan ? held : entitlements.grant(userId, plan, PLAN_DAYS[plan]);
    },
  };
}
