import {getPlanRank, PLAN_IDS, type PlanId} from '@moonwake/contracts/billing';
import type {Platform} from '@moonwake/contracts/platforms';

import {ignoreError} from '@/utils/ignoreError';

import type {
  Billing,
  BillingAccount,
  NativeStore,
  PurchaseRequest,
  StorePurchase,
} from './types';

/** Without a replacement, Google Play would bill the old plan as well. */
function findReplacement(
  purchases: StorePurchase[],
  planId: PlanId,
): PurchaseRequest['replacement'] {
  const activePurchase = purchases.find(({isPending}) => !isPending);
  const productId = PLAN_IDS.find(id => id === activePurchase?.productId);
  if (!activePurchase || !productId || productId === planId) {
    return undefined;
  }
  return {
    productId,
    receipt: activePurchase.receipt,
    accountId: activePurchase.accountId,
    isDeferred: getPlanRank(planId) <= getPlanRank(productId),
  };
}

export function createStoreBilling(
  store: NativeStore,
  platform: Platform,
  account: BillingAccount,
): Billing {
  // The store lists a purchase until it is finished, so a failed request is repeated.
  async function submitPurchase({id, receipt}: StorePurchase): Promise<void> {
    await account.verifyReceipt({platform, receipt});
    await store.finishPurchase?.(id);
  }

  /** Submits every purchase, and then rejects with the first failure, if any. */
  async function submitPurchases(purchases: StorePurchase[]): Promise<void> {
    const purchasesById = new Map(purchases.map(item => [item.id, item]));
    const submissions = [...purchasesById.values()].map(submitPurchase);
    await Promise.allSettled(submissions);
    await Promise.all(submissions);
  }

  return {
    platform,

    getPlans: () => store.listProducts([...PLAN_IDS]),

    async purchase(planId) {
      const replacement =
        platform === 'android'
          ? findReplacement(await store.listPurchases(), planId)
          : undefined;
      if (replacement) {
        // This rejects if the old plan belongs to another account.
        await account.verifyReceipt({platform, receipt: replacement.receipt});
      }
      const result = await store.requestPurchase({
        productId: planId,
        // Google Play refuses a replacement whose account id differs from the original's.
        accountId: replacement?.accountId ?? account.id,
        replacement,
      });
      if (result.status !== 'completed') {
        return result.status;
      }

      // A pending purchase is submitted too, so that the server polls it.
      await submitPurchases(result.purchases);
      const entitlement = await account.fetchEntitlement();
      if (!entitlement || result.purchases.some(({isPending}) => isPending)) {
        return 'pending';
      }
      return entitlement.planId === planId ? 'purchased' : 'scheduled';
    },

    async restore() {
      if ((await store.syncPurchases?.()) === false) {
        return 'cancelled';
      }
      await submitPurchases(await store.listPurchases());
      return (await account.fetchEntitlement()) ? 'restored' : 'not_found';
    },

    async currentEntitlement() {
      // The server's state also applies on a phone that has no store account.
      await store.listPurchases().then(submitPurchases).catch(ignoreError);
      return account.fetchEntitlement();
    },

    subscribeToPurchases(listener) {
      const subscription = store.addListener('onPurchasesChanged', listener);
      return () => subscription.remove();
    },
  };
}
