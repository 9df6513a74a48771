import {PLAN_IDS} from '@moonwake/contracts/billing';
import {idSchema} from '@moonwake/contracts/identifiers';
import {addHours} from 'date-fns/addHours';
import {z} from 'zod';

import {InvalidReceiptError, type VerifiedPurchase} from './types';

/** Covers the time between a renewal and the hourly poll that finds it. */
const RENEWAL_TOLERANCE_HOURS = 2;

/** A cancelled subscription does not renew, but is paid until its expiry. */
const STATES_WITH_ACCESS = [
  'SUBSCRIPTION_STATE_ACTIVE',
  'SUBSCRIPTION_STATE_IN_GRACE_PERIOD',
  'SUBSCRIPTION_STATE_CANCELED',
];

const lineItemSchema = z.object({
  productId: z.enum(PLAN_IDS).nullable().catch(null),
  // Absent until the item is paid for.
  expiryTime: z.coerce.date().default(new Date(0)),
  autoRenewingPlan: z
    .object({autoRenewEnabled: z.boolean().optional()})
    .optional(),
});

/** The Play Developer API's SubscriptionPurchaseV2. */
export const subscriptionSchema = z.object({
  subscriptionState: z.string(),
  acknowledgementState: z.string().optional(),
  startTime: z.coerce.date().optional(),
  linkedPurchaseToken: z.string().nullable().default(null),
  testPurchase: z.object({}).optional(),
  externalAccountIdentifiers: z
    .object({obfuscatedExternalAccountId: idSchema.nullable().catch(null)})
    .optional(),
  lineItems: z.array(lineItemSchema),
});

/** In a deferred plan change, the item that renews is the incoming one. */
function getAccessEnd(
  expiryTime: Date,
  lineItems: z.infer<typeof lineItemSchema>[],
): Date {
  return lineItems.some(item => item.autoRenewingPlan?.autoRenewEnabled)
    ? addHours(expiryTime, RENEWAL_TOLERANCE_HOURS)
    : expiryTime;
}

export function convertSubscription(
  subscription: z.infer<typeof subscriptionSchema>,
  purchaseToken: string,
  now: Date,
): VerifiedPurchase {
  // A deferred plan change lists both plans. The one in effect expires last.
  const [lineItem] = subscription.lineItems.toSorted(
    (first, second) => second.expiryTime.getTime() - first.expiryTime.getTime(),
  );
  if (!lineItem?.productId) {
    throw new InvalidReceiptError('Subscription has an unexpected productId');
  }
  const {subscriptionState, acknowledgementState} = subscription;
  const hasAccess = STATES_WITH_ACCESS.includes(subscriptionState);
  const isPending = subscriptionState === 'SUBSCRIPTION_STATE_PENDING';
  return {
    id: purchaseToken,
    subscriptionId: purchaseToken,
    replacedId: hasAccess ? subscription.linkedPurchaseToken : null,
    platform: 'android',
    planId: lineItem.productId,
    accountId:
      subscription.externalAccountIdentifiers?.obfuscatedExternalAccountId ??
      null,
    hasAccess,
    isAcknowledgementDue:
      hasAccess && acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING',
    purchasedAt: subscription.startTime ?? now,
    // An expiry of `now` keeps a pending purchase in the hourly poll.
    expiresAt: isPending
      ? now
      : getAccessEnd(lineItem.expiryTime, subscription.lineItems),
    graceEndsAt: null,
    reportedAt: now,
  };
}
