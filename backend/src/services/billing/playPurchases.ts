import {addHours} from 'date-fns/addHours';
import {subDays} from 'date-fns/subDays';
import {and, between, eq, gt, isNotNull, lt, or} from 'drizzle-orm';

import type {VerifiedPurchase} from '../../adapters/receiptVerifier/types';
import {purchases} from '../../db/tables/billing';
import type {Dependencies} from '../../dependencies';
import {recordPurchase} from './recordPurchase';

/** Google accepts a purchase token for this long after its expiry. */
const TOKEN_VALIDITY_DAYS = 60;

/**
 * Google refunds a purchase that is not acknowledged within 3 days. After a
 * failure, the next poll tries again.
 */
export async function acknowledgePurchase(
  {receiptVerifiers, logger}: Dependencies,
  purchase: VerifiedPurchase,
): Promise<void> {
  if (!purchase.isAcknowledgementDue) {
    return;
  }
  try {
    await receiptVerifiers.android?.acknowledgePurchase(purchase);
  } catch (error) {
    logger.error({err: error}, 'Acknowledging a purchase failed');
  }
}

/** A purchase is due on every run near its expiry or until acknowledged, otherwise daily. */
function listDuePurchases({
  database,
  getCurrentTime,
}: Dependencies): Promise<{id: string}[]> {
  const now = getCurrentTime();
  return database
    .select({id: purchases.id})
    .from(purchases)
    .where(
      and(
        eq(purchases.platform, 'android'),
        isNotNull(purchases.userId),
        gt(purchases.expiresAt, subDays(now, TOKEN_VALIDITY_DAYS)),
        or(
          eq(purchases.isAcknowledgementDue, true),
          between(purchases.expiresAt, subDays(now, 1), addHours(now, 3)),
          lt(purchases.reportedAt, subDays(now, 1)),
        ),
      ),
    )
    .orderBy(purchases.expiresAt);
}

export async function pollPlayPurchases(
  dependencies: Dependencies,
): Promise<void> {
  const {receiptVerifiers, logger, getCurrentTime} = dependencies;
  if (!receiptVerifiers.android) {
    return;
  }
  for (const {id} of await listDuePurchases(dependencies)) {
    try {
      const purchase = await receiptVerifiers.android.verifyReceipt(
        id,
        getCurrentTime(),
      );
      await recordPurchase(dependencies, purchase, null);
      await acknowledgePurchase(dependencies, purchase);
    } catch (error) {
      logger.error({err: error}, 'Polling a purchase failed');
    }
  }
}
