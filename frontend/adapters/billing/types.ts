import type {
  Entitlement,
  PlanId,
  ReceiptRequest,
} from '@moonwake/contracts/billing';
import type {Platform} from '@moonwake/contracts/platforms';

/** `price` and `displayPrice` are in the currency of the user's store account. */
export type Plan = {id: PlanId; price: number; displayPrice: string};

/** `scheduled` means that the plan starts when the current period ends. */
export type PurchaseOutcome =
  'purchased' | 'scheduled' | 'pending' | 'cancelled';

export type RestoreOutcome = 'restored' | 'not_found' | 'cancelled';

export type Billing = {
  platform: Platform;
  getPlans: () => Promise<Plan[]>;
  purchase: (planId: PlanId) => Promise<PurchaseOutcome>;
  /** Can ask for the store account's password, so only a tap may call it. */
  restore: () => Promise<RestoreOutcome>;
  /** Sends the store's receipts to the server, then returns what the server grants. */
  currentEntitlement: () => Promise<Entitlement | null>;
  /** Calls `listener` for a renewal or a late approval. Returns an unsubscribe function. */
  subscribeToPurchases: (listener: () => void) => () => void;
};

/** The signed-in account's side of billing. */
export type BillingAccount = {
  id: string;
  verifyReceipt: (request: ReceiptRequest) => Promise<void>;
  fetchEntitlement: () => Promise<Entitlement | null>;
};

export type StorePurchase = {
  id: string;
  productId: string;
  receipt: string;
  isPending: boolean;
  /** Google Play only: the account id that the purchase was made with. */
  accountId?: string | null;
};

export type PurchaseRequest = {
  productId: PlanId;
  accountId: string;
  /** Google Play only. StoreKit replaces a plan within its subscription group. */
  replacement?: {
    productId: PlanId;
    receipt: string;
    accountId?: string | null;
    isDeferred: boolean;
  };
};

/** The local Expo module in modules/store-billing. */
export type NativeStore = {
  /** Omits the products that the store does not have. */
  listProducts: (productIds: PlanId[]) => Promise<Plan[]>;
  /** Returns the active and the unfinished purchases. One can appear twice. */
  listPurchases: () => Promise<StorePurchase[]>;
  requestPurchase: (
    request: PurchaseRequest,
  ) => Promise<
    | {status: 'completed'; purchases: StorePurchase[]}
    | {status: 'pending' | 'cancelled'}
  >;
  /** StoreKit only. On Google Play the server acknowledges a purchase. */
  finishPurchase?: (purchaseId: string) => Promise<void>;
  /** StoreKit only. Resolves to false if the user cancels. */
  syncPurchases?: () => Promise<boolean>;
  addListener: (
    eventName: 'onPurchasesChanged',
    listener: () => void,
  ) => {remove: () => void};
};
