import {
  InvalidReceiptError,
  type ReceiptVerifiers,
  type VerifiedPurchase,
} from '@moonwake/backend/adapters/receiptVerifier/types';
import {PLAN_IDS, PLAN_TERMS} from '@moonwake/contracts/billing';
import {idSchema} from '@moonwake/contracts/identifiers';
import type {Platform} from '@moonwake/contracts/platforms';
import {addMonths} from 'date-fns/addMonths';
import {z} from 'zod';

const receiptPartsSchema = z.tuple([
  z.literal('fake'),
  z.enum(PLAN_IDS),
  idSchema,
  z
    .string()
    .regex(/^\d{13}$/)
    .transform(epochMs => new Date(Number(epochMs))),
]);

function parseFakeReceipt(
  platform: Platform,
  receipt: string,
  now: Date,
): VerifiedPurchase {
  const parts = receiptPartsSchema.safeParse(receipt.split('.')).data;
  if (!parts) {
    throw new InvalidReceiptError(
      'receipt must have the form fake.<planId>.<userId>.<epochMs>',
    );
  }
  const [, planId, accountId, purchasedAt] = parts;
  const monthCount = PLAN_TERMS[planId].period === 'annual' ? 12 : 1;
  return {
    id: receipt,
    subscriptionId: `fake.${accountId}`,
    replacedId: null,
    platform,
    planId,
    accountId,
    hasAccess: true,
    isAcknowledgementDue: false,
    purchasedAt,
    expiresAt: addMonths(purchasedAt, monthCount),
    graceEndsAt: null,
    reportedAt: now,
  };
}

/** Accepts the receipts that the dev app's fake store issues. */
export const fakeReceiptVerifiers: ReceiptVerifiers = {
  ios: {
    verifyReceipt: async (receipt, now) =>
      parseFakeReceipt('ios', receipt, now),
    verifyNotification: () =>
      Promise.reject(
        new InvalidReceiptError('The fake store sends no notifications'),
      ),
  },
  android: {
    verifyReceipt: async (receipt, now) =>
      parseFakeReceipt('android', receipt, now),
    acknowledgePurchase: () => Promise.resolve(),
  },
};
