import type {ReceiptRequest} from '@moonwake/contracts/billing';

import {InvalidReceiptError} from '../../adapters/receiptVerifier/types';
import {ApiError, requireCapability} from '../../apiError';
import type {UserRow} from '../../db/tables/users';
import type {Dependencies} from '../../dependencies';
import {consumeRateLimit} from '../rateLimits/rateLimits';
import {getUser} from '../users/users';
import {acknowledgePurchase} from './playPurchases';
import {recordPurchase} from './recordPurchase';

function throwVerificationError({logger}: Dependencies, error: unknown): never {
  if (error instanceof InvalidReceiptError) {
    logger.warn({err: error}, 'Receipt was refused');
    throw new ApiError('receipt_invalid', error.message);
  }
  logger.error({err: error}, 'Receipt verification failed');
  throw new ApiError('capability_unavailable', 'Receipt verification failed');
}

export async function redeemReceipt(
  dependencies: Dependencies,
  userId: string,
  {platform, receipt}: ReceiptRequest,
): Promise<UserRow> {
  const verifier = requireCapability(
    dependencies.receiptVerifiers[platform],
    `billing for platform=${platform}`,
  );
  await consumeRateLimit(dependencies, 'RATE_LIMIT_RECEIPTS_PER_USER', userId);
  const purchase = await verifier
    .verifyReceipt(receipt, dependencies.getCurrentTime())
    .catch((error: unknown) => throwVerificationError(dependencies, error));

  const ownerId = await recordPurchase(dependencies, purchase, userId);
  if (ownerId !== userId) {
    throw new ApiError('purchase_in_use', 'receipt belongs to another account');
  }
  await acknowledgePurchase(dependencies, purchase);
  return getUser(dependencies, userId);
}

export async function applyAppleNotification(
  dependencies: Dependencies,
  signedPayload: string,
): Promise<void> {
  const verifier = requireCapability(
    dependencies.receiptVerifiers.ios,
    'billing for platform=ios',
  );
  const purchase = await verifier
    .verifyNotification(signedPayload)
    .catch((error: unknown) => throwVerificationError(dependencies, error));
  if (purchase) {
    await recordPurchase(dependencies, purchase, null);
  }
}
