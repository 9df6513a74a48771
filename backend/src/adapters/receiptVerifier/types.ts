import type {PlanId} from '@moonwake/contracts/billing';
import type {Platform} from '@moonwake/contracts/platforms';

/** The state of one purchase, as its store reported it at `reportedAt`. */
export type VerifiedPurchase = {
  /** Apple's transaction id, which is new for each renewal, or Google's purchase token. */
  id: string;
  /** Shared by a purchase and its renewals. */
  subscriptionId: string;
  /** The purchase that this one replaced in a plan change on Google Play. */
  replacedId: string | null;
  platform: Platform;
  planId: PlanId;
  /** The user id that the app gave to the store. */
  accountId: string | null;
  /** False if the purchase is unpaid, on hold, refunded or upgraded. */
  hasAccess: boolean;
  isAcknowledgementDue: boolean;
  purchasedAt: Date;
  expiresAt: Date;
  /** Only Apple's notifications report it. Google extends `expiresAt` instead. */
  graceEndsAt: Date | null;
  reportedAt: Date;
};

/** The receipt itself is unacceptable. Any other error is worth a retry. */
export class InvalidReceiptError extends Error {}

type ReceiptVerifier = {
  verifyReceipt: (receipt: string, now: Date) => Promise<VerifiedPurchase>;
};

export type AppleVerifier = ReceiptVerifier & {
  /** Resolves to null for an authentic notification that concerns no plan. */
  verifyNotification: (
    signedPayload: string,
  ) => Promise<VerifiedPurchase | null>;
};

export type GoogleVerifier = ReceiptVerifier & {
  acknowledgePurchase: (purchase: VerifiedPurchase) => Promise<void>;
};

export type ReceiptVerifiers = {
  ios: AppleVerifier | null;
  android: GoogleVerifier | null;
};
