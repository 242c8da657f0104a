import type { Entitlement, Offer, Plan } from '@homework/core';
import { Refusal } from '../refusal';

export const PLAN_DAYS: Record<Plan, number> = { monthly: 30, annual: 365 };

/** The server's own record of who has premium. Every limit is judged by it. */
export interface Entitlements {
  find(userId: string): Promise<Entitlement>;
  /** Premium then ends `days` from now. */
  grant(userId: string, plan: Plan, days: number): Promise<Entitlement>;
}

/** A store. It records what it sells in `Entitlements`. */
export interface Subscriptions {
  offers(): Promise<Offer[]>;
  getEntitlement(userId: string): Promise<Entitlement>;
  purchase(userId: string, plan: Plan): Promise<Entitlement>;
  restore(userId: string): Promise<Entitlement>;
}

/** Sells nothing, and honours what an operator has granted. */
export function createSubscriptionsWithoutStore(entitlements: Entitlements): Subscriptions {
  return {
    offers: async () => [],
    getEntitlement: entitlements.find,
    purchase: () => Promise.reject(new Refusal('purchases_unavailable', 'Premium is not on sale here.')),
    restore: entitlements.find,
  };
}
