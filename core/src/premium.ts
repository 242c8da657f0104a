import { z } from 'zod';
import { Instant } from './fields';

export const Plan = z.enum(['monthly', 'annual']);
export type Plan = z.infer<typeof Plan>;

export const Entitlement = z.object({
  isPremium: z.boolean(),
  premiumPlan: Plan.nullable(),
  premiumExpiresAt: Instant.nullable(),
});
export type Entitlement = z.infer<typeof Entitlement>;

export const Offer = z.object({
  plan: Plan,
  productId: z.enum(['premium_monthly', 'premium_annual']),
  price: z.number(),
  currency: z.string(),
});
export type Offer = z.infer<typeof Offer>;

/** Empty where the server has no store to sell through. */
export const Offers = z.object({ offers: z.array(Offer) });
export type Offers = z.infer<typeof Offers>;

export const Purchase = z.object({ plan: Plan });
export type Purchase = z.infer<typeof Purchase>;

const CACHED_ENTITLEMENT_MS = 3 * 24 * 60 * 60 * 1000;

/** Whether the screens treat the learner as premium, given what the server said at `heardAt`. */
export function isPremiumByCache(entitlement: Entitlement, heardAt: Date, now: Date): boolean {
  return entitlement.isPremium && now.getTime() - heardAt.getTime() <= CACHED_ENTITLEMENT_MS;
}

/** Rounded down, so that the paywall never overstates it. */
export function annualSavingPercent(monthlyPrice: number, annualPrice: number): number {
  return Math.floor(100 - (100 * annualPrice) / (12 * monthlyPrice));
}
