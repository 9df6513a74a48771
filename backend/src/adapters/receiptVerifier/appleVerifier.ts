import type {X509Certificate} from 'node:crypto';
import {PLAN_IDS} from '@moonwake/contracts/billing';
import {idSchema} from '@moonwake/contracts/identifiers';
import {z} from 'zod';

import {verifyAppleSignature} from './appleSignature';
import {
  InvalidReceiptError,
  type AppleVerifier,
  type VerifiedPurchase,
} from './types';

const timeSchema = z.number().transform(epochMs => new Date(epochMs));

const transactionSchema = z.object({
  transactionId: z.string(),
  originalTransactionId: z.string(),
  bundleId: z.string(),
  environment: z.enum(['Production', 'Sandbox']),
  productId: z.enum(PLAN_IDS),
  appAccountToken: idSchema.nullable().catch(null),
  purchaseDate: timeSchema,
  expiresDate: timeSchema,
  signedDate: timeSchema,
  revocationDate: timeSchema.optional(),
  isUpgraded: z.boolean().optional(),
});

const renewalSchema = z.object({gracePeriodExpiresDate: timeSchema.optional()});

const transactionNotificationSchema = z.object({
  data: z.object({
    // Absent in the sandbox.
    appAppleId: z.number().optional(),
    signedTransactionInfo: z.string(),
    signedRenewalInfo: z.string().optional(),
  }),
});

type Options = {
  rootCertificate: X509Certificate;
  bundleId: string;
  appId: number;
  canAcceptTestPurchases: boolean;
};

/** Verifies signatures locally. It makes no request to Apple. */
export function createAppleVerifier({
  rootCertificate,
  bundleId,
  appId,
  canAcceptTestPurchases,
}: Options): AppleVerifier {
  /** Resolves to null for another app, product or environment. */
  async function readTransaction(
    jws: string,
  ): Promise<VerifiedPurchase | null> {
    const payload = await verifyAppleSignature(jws, rootCertificate);
    const transaction = transactionSchema.safeParse(payload).data;
    if (
      transaction?.bundleId !== bundleId ||
      (transaction.environment === 'Sandbox' && !canAcceptTestPurchases)
    ) {
      return null;
    }
    return {
      id: transaction.transactionId,
      subscriptionId: transaction.originalTransactionId,
      replacedId: null,
      platform: 'ios',
      planId: transaction.productId,
      accountId: transaction.appAccountToken,
      hasAccess: !transaction.revocationDate && !transaction.isUpgraded,
      isAcknowledgementDue: false,
      purchasedAt: transaction.purchaseDate,
      expiresAt: transaction.expiresDate,
      graceEndsAt: null,
      reportedAt: transaction.signedDate,
    };
  }

  async function readGraceEnd(jws: string): Promise<Date | null> {
    const payload = await verifyAppleSignature(jws, rootCertificate);
    return renewalSchema.parse(payload).gracePeriodExpiresDate ?? null;
  }

  return {
    async verifyReceipt(receipt) {
      const purchase = await readTransaction(receipt);
      if (!purchase) {
        throw new InvalidReceiptError(
          'Transaction has an unexpected bundleId, productId or environment',
        );
      }
      return purchase;
    },

    // The transaction holds the resulting state, so `notificationType` is not needed.
    async verifyNotification(signedPayload) {
      const payload = await verifyAppleSignature(
        signedPayload,
        rootCertificate,
      );
      const data = transactionNotificationSchema.safeParse(payload).data?.data;
      if (!data || (data.appAppleId && data.appAppleId !== appId)) {
        return null;
      }
      const purchase = await readTransaction(data.signedTransactionInfo);
      return purchase && data.signedRenewalInfo
        ? {...purchase, graceEndsAt: await readGraceEnd(data.signedRenewalInfo)}
        : purchase;
    },
  };
}
