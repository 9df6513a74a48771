import type {PlanId} from '@moonwake/contracts/billing';
import {useMutation} from '@tanstack/react-query';

import type {PurchaseOutcome, RestoreOutcome} from '@/adapters/billing/types';
import {hasErrorCode, RequestError} from '@/utils/requestError';

import {useAccount} from '../useAccount';
import {useEntitlement} from './useEntitlement';

/** `unconfirmed` means that the store completed a purchase which the server has not verified. */
export type CheckoutOutcome =
  | PurchaseOutcome
  | RestoreOutcome
  | 'purchase_failed'
  | 'restore_failed'
  | 'purchase_in_use'
  | 'unconfirmed';

type Operation = () => Promise<CheckoutOutcome>;

export type Checkout = {
  outcome?: CheckoutOutcome;
  isBusy: boolean;
  purchasePlan: (planId: PlanId) => void;
  restorePurchases: () => void;
  clearOutcome: () => void;
};

function convertPurchaseError(error: unknown): CheckoutOutcome {
  if (hasErrorCode(error, 'purchase_in_use')) {
    return 'purchase_in_use';
  }
  return error instanceof RequestError ? 'unconfirmed' : 'purchase_failed';
}

function convertRestoreError(error: unknown): CheckoutOutcome {
  return hasErrorCode(error, 'purchase_in_use')
    ? 'purchase_in_use'
    : 'restore_failed';
}

export function useCheckout(): Checkout {
  const {billing, refreshAccount} = useAccount();
  const {refetch: refetchEntitlement} = useEntitlement();
  const {data, isPending, mutate, reset} = useMutation({
    mutationFn: (operation: Operation) => operation(),
  });

  async function performPurchase(planId: PlanId): Promise<CheckoutOutcome> {
    const outcome = await billing.purchase(planId).catch(convertPurchaseError);
    // This sends the receipt again, which can confirm it.
    const {data: entitlement} = await refetchEntitlement();
    return outcome === 'unconfirmed' && entitlement?.planId === planId
      ? 'purchased'
      : outcome;
  }

  async function performRestore(): Promise<CheckoutOutcome> {
    const outcome = await billing.restore().catch(convertRestoreError);
    // A plan from the other store has no receipt here that would update the user.
    void refreshAccount();
    await refetchEntitlement();
    return outcome;
  }

  function startOperation(operation: Operation): void {
    if (!isPending) {
      mutate(operation);
    }
  }

  return {
    outcome: data,
    isBusy: isPending,
    purchasePlan: planId => startOperation(() => performPurchase(planId)),
    restorePurchases: () => startOperation(performRestore),
    clearOutcome: reset,
  };
}
