import {z} from 'zod';

import {PLATFORMS} from './platforms';
import {TIERS, type Tier} from './user';

/** These are also the product ids in both stores. */
export const PLAN_IDS = [
  'premium_monthly',
  'premium_annual',
  'ultra_monthly',
  'ultra_annual',
] as const;

export type PlanId = (typeof PLAN_IDS)[number];
export type PaidTier = Exclude<Tier, 'free'>;
export type BillingPeriod = 'monthly' | 'annual';

export const PLAN_TERMS: Record<
  PlanId,
  {tier: PaidTier; period: BillingPeriod}
> = {
  premium_monthly: {tier: 'premium', period: 'monthly'},
  premium_annual: {tier: 'premium', period: 'annual'},
  ultra_monthly: {tier: 'ultra', period: 'monthly'},
  ultra_annual: {tier: 'ultra', period: 'annual'},
};

/** A plan of a higher tier has a higher rank. */
export function getPlanRank(planId: PlanId): number {
  return TIERS.indexOf(PLAN_TERMS[planId].tier);
}

export const receiptRequestSchema = z.object({
  platform: z.enum(PLATFORMS),
  receipt: z
    .string()
    .max(20_000)
    .regex(/^\w[\w.-]*$/, 'must be a JWS or a purchase token')
    .describe("Apple's signed transaction, or Google's purchase token."),
});

const entitlementSchema = z.object({
  planId: z.enum(PLAN_IDS),
  platform: z.enum(PLATFORMS),
  expiresAt: z.string(),
});

export const entitlementResponseSchema = z.object({
  entitlement: entitlementSchema.nullable(),
});

export type ReceiptRequest = z.infer<typeof receiptRequestSchema>;
export type Entitlement = z.infer<typeof entitlementSchema>;
