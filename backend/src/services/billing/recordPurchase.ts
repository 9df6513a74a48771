import {and, desc, eq, isNull} from 'drizzle-orm';

import type {VerifiedPurchase} from '../../adapters/receiptVerifier/types';
import {withAdvisoryLock} from '../../db/advisoryLock';
import type {Transaction} from '../../db/database';
import {purchases, type PurchaseRow} from '../../db/tables/billing';
import {users} from '../../db/tables/users';
import type {Dependencies} from '../../dependencies';
import {updateUserTier} from './entitlements';

/** Returns the subscription's purchases, newest first. */
function listSubscriptionPurchases(
  transaction: Transaction,
  subscriptionId: string,
): Promise<PurchaseRow[]> {
  return transaction
    .select()
    .from(purchases)
    .where(eq(purchases.subscriptionId, subscriptionId))
    .orderBy(desc(purchases.purchasedAt));
}

async function findBuyerId(
  transaction: Transaction,
  {accountId}: VerifiedPurchase,
): Promise<string | undefined> {
  if (!accountId) {
    return undefined;
  }
  const [buyer] = await transaction
    .select({id: users.id})
    .from(users)
    .where(and(eq(users.id, accountId), isNull(users.deletedAt)));
  return buyer?.id;
}

/** The later report wins, so an old receipt cannot shorten a period or undo a refund. */
function mergeReports(
  storedRow: PurchaseRow | undefined,
  {accountId, ...report}: VerifiedPurchase,
): Omit<PurchaseRow, 'userId'> {
  if (!storedRow) {
    return report;
  }
  const [olderReport, newerReport] =
    storedRow.reportedAt > report.reportedAt
      ? [report, storedRow]
      : [storedRow, report];
  return {
    ...newerReport,
    graceEndsAt: newerReport.graceEndsAt ?? olderReport.graceEndsAt,
    replacedId: newerReport.replacedId ?? olderReport.replacedId,
  };
}

/**
 * Stores `purchase`, updates the affected tiers and returns the owner's id.
 * `claimantId` becomes the owner only if no existing account has a claim.
 */
export async function recordPurchase(
  dependencies: Dependencies,
  purchase: VerifiedPurchase,
  claimantId: string | null,
): Promise<string | null> {
  // An advisory lock, because the first purchase has no row to lock.
  const {ownerId, previousOwnerIds} = await withAdvisoryLock(
    dependencies.database,
    purchase.subscriptionId,
    async transaction => {
      const rows = await listSubscriptionPurchases(
        transaction,
        purchase.subscriptionId,
      );
      const storedRow = rows.find(({id}) => id === purchase.id);
      const ownerIds = rows.map(row => row.userId).filter(id => id !== null);
      const userId =
        storedRow?.userId ??
        (await findBuyerId(transaction, purchase)) ??
        ownerIds[0] ??
        claimantId;
      const row = {...mergeReports(storedRow, purchase), userId};
      await transaction
        .insert(purchases)
        .values(row)
        .onConflictDoUpdate({target: purchases.id, set: row});
      return {ownerId: userId, previousOwnerIds: ownerIds};
    },
  );

  for (const userId of new Set([ownerId, ...previousOwnerIds])) {
    if (userId) {
      await updateUserTier(dependencies, userId);
    }
  }
  return ownerId;
}
