import type {PlanId} from '@moonwake/contracts/billing';
import {Platform} from 'react-native';

import {createStoreBilling} from '@/adapters/billing/storeBilling';
import type {
  Billing,
  BillingAccount,
  NativeStore,
  StorePurchase,
} from '@/adapters/billing/types';

export const FAKE_STORE_MODES = [
  'succeed',
  'cancel',
  'fail',
  'pending',
  'unavailable',
] as const;

type FakeStoreMode = (typeof FAKE_STORE_MODES)[number];

const PRICES: Record<PlanId, number> = {
  premium_monthly: 4.99,
  premium_annual: 39.99,
  ultra_monthly: 14.99,
  ultra_annual: 119.99,
};

export type FakeStore = {
  createBilling: (account: BillingAccount) => Billing;
  setMode: (mode: FakeStoreMode) => void;
  /** Completes the purchase that was made in `pending` mode. */
  approvePendingPurchase: () => void;
  /** Simulates a purchase on another phone, which only Restore finds. */
  addRestorablePurchase: (planId: PlanId) => void;
};

/** Replaces the native module only, so the production billing logic still runs. */
export function createFakeStore(): FakeStore {
  const listeners = new Set<() => void>();
  let mode: FakeStoreMode = 'succeed';
  let accountId = '';
  let purchases: StorePurchase[] = [];
  let pendingPlanId: PlanId | null = null;
  let restorablePlanId: PlanId | null = null;

  function issuePurchase(productId: PlanId): void {
    // Only the dev server's fake verifier accepts this format.
    const receipt = `fake.${productId}.${accountId}.${Date.now()}`;
    purchases = [{id: receipt, productId, receipt, isPending: false}];
  }

  const nativeStore: NativeStore = {
    listProducts: async productIds =>
      mode === 'unavailable'
        ? []
        : productIds.map(id => ({
            id,
            price: PRICES[id],
            displayPrice: `$${PRICES[id]}`,
          })),
    listPurchases: async () => purchases,
    async requestPurchase({productId}) {
      switch (mode) {
        case 'succeed':
          issuePurchase(productId);
          return {status: 'completed', purchases};
        case 'cancel':
          return {status: 'cancelled'};
        case 'pending':
          pendingPlanId = productId;
          return {status: 'pending'};
        default:
          throw new Error(`Fake store is in mode=${mode}`);
      }
    },
    async syncPurchases() {
      if (restorablePlanId) {
        issuePurchase(restorablePlanId);
        restorablePlanId = null;
      }
      return true;
    },
    addListener(_eventName, listener) {
      listeners.add(listener);
      return {remove: () => listeners.delete(listener)};
    },
  };

  return {
    createBilling(account) {
      // Each sign-in gets an empty store account.
      accountId = account.id;
      purchases = [];
      return createStoreBilling(
        nativeStore,
        Platform.OS === 'android' ? 'android' : 'ios',
        account,
      );
    },
    setMode(value) {
      mode = value;
    },
    approvePendingPurchase() {
      if (!pendingPlanId) {
        throw new Error('No purchase was made in mode=pending');
      }
      issuePurchase(pendingPlanId);
      pendingPlanId = null;
      listeners.forEach(listener => listener());
    },
    addRestorablePurchase(planId) {
      restorablePlanId = planId;
    },
  };
}
