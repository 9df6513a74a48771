import {
  PLAN_TERMS,
  type BillingPeriod,
  type Entitlement,
  type PaidTier,
} from '@moonwake/contracts/billing';
import {useQuery} from '@tanstack/react-query';
import {useLocalSearchParams} from 'expo-router';
import {useState} from 'react';

import type {Plan} from '@/adapters/billing/types';
import {findPlan} from '@/utils/planPrices';

import {useAccount, useUser} from '../useAccount';

export type PlanSelection = {
  plans: Plan[];
  isLoadingPlans: boolean;
  selectedTier: PaidTier;
  selectedPeriod: BillingPeriod;
  /** Undefined until the store has returned a price for the selection. */
  selectedPlan?: Plan;
  selectTier: (tier: PaidTier) => void;
  selectPeriod: (period: BillingPeriod) => void;
  reloadPlans: () => void;
};

/** Starts on the tier above the user's, or on Ultra for `/plans?tier=ultra`. */
export function usePlanSelection(
  entitlement: Entitlement | null,
): PlanSelection {
  const {billing} = useAccount();
  const user = useUser();
  const params = useLocalSearchParams<{tier?: string}>();
  const [selectedTier, selectTier] = useState<PaidTier>(
    user.tier === 'free' && params.tier !== 'ultra' ? 'premium' : 'ultra',
  );
  const [chosenPeriod, selectPeriod] = useState<BillingPeriod>();
  const {
    data: plans = [],
    isFetching,
    refetch,
  } = useQuery({queryKey: ['plans'], queryFn: billing.getPlans});
  const defaultPeriod = entitlement
    ? PLAN_TERMS[entitlement.planId].period
    : 'annual';
  const selectedPeriod = chosenPeriod ?? defaultPeriod;

  return {
    plans,
    isLoadingPlans: isFetching && plans.length === 0,
    selectedTier,
    selectedPeriod,
    selectedPlan: findPlan(plans, selectedTier, selectedPeriod),
    selectTier,
    selectPeriod,
    reloadPlans: () => void refetch(),
  };
}
