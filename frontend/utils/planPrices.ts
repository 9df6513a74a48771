import {PLAN_TERMS, type BillingPeriod} from '@moonwake/contracts/billing';
import type {Tier} from '@moonwake/contracts/user';

import type {Plan} from '@/adapters/billing/types';
import {PERIOD_TEXTS} from '@/constants/plans';

export function findPlan(
  plans: Plan[],
  tier: Tier,
  period: BillingPeriod,
): Plan | undefined {
  return plans.find(
    ({id}) => PLAN_TERMS[id].tier === tier && PLAN_TERMS[id].period === period,
  );
}

/** For example "$39.99 a year". */
export function formatPlanPrice({id, displayPrice}: Plan): string {
  return `${displayPrice} ${PERIOD_TEXTS[PLAN_TERMS[id].period].priceUnit}`;
}

/** Returns the saving over 12 monthly payments, or 0 if there is none. */
export function getAnnualDiscountPercent(plans: Plan[], tier: Tier): number {
  const monthlyPrice = findPlan(plans, tier, 'monthly')?.price;
  const annualPrice = findPlan(plans, tier, 'annual')?.price;
  if (!monthlyPrice || !annualPrice) {
    return 0;
  }
  const fullPrice = 12 * monthlyPrice;
  // Rounded down, so that the saving is never overstated.
  return Math.max(0, Math.floor((100 * (fullPrice - annualPrice)) / fullPrice));
}
