import {
  getPlanRank,
  PLAN_TERMS,
  type Entitlement,
} from '@moonwake/contracts/billing';
import {
  and,
  desc,
  eq,
  gt,
  isNull,
  lt,
  lte,
  notExists,
  or,
  sql,
  type SQL,
} from 'drizzle-orm';
import {alias} from 'drizzle-orm/pg-core';

import type {QueryExecutor} from '../../db/database';
import {purchases} from '../../db/tables/billing';
import {users} from '../../db/tables/users';
import type {Dependencies} from '../../dependencies';
import {withUserLock} from '../users/userLock';

const accessEndsAt =
  sql`greatest(${purchases.expiresAt}, ${purchases.graceEndsAt})`.mapWith(
    purchases.expiresAt,
  );

const successors = alias(purchases, 'successors');
/** Apple can report a renewal up to a day before its period starts. */
const matchSuccessors = (now: Date): SQL | undefined =>
  or(
    eq(successors.replacedId, purchases.id),
    and(
      eq(successors.subscriptionId, purchases.subscriptionId),
      gt(successors.purchasedAt, purchases.purchasedAt),
      lte(successors.purchasedAt, now),
    ),
  );

/** Returns the best unexpired purchase that no renewal or plan change has replaced. */
export async function findEntitlement(
  executor: QueryExecutor,
  userId: string,
  now: Date,
): Promise<Entitlement | null> {
  const activePurchases = await executor
    .select({
      planId: purchases.planId,
      platform: purchases.platform,
      expiresAt: accessEndsAt,
    })
    .from(purchases)
    .where(
      and(
        eq(purchases.userId, userId),
        eq(purchases.hasAccess, true),
        gt(accessEndsAt, now),
        notExists(
          executor
            .select({id: successors.id})
            .from(successors)
            .where(matchSuccessors(now)),
        ),
      ),
    )
    .orderBy(desc(accessEndsAt));
  const [purchase] = activePurchases.toSorted(
    (first, second) => getPlanRank(second.planId) - getPlanRank(first.planId),
  );
  return purchase
    ? {...purchase, expiresAt: purchase.expiresAt.toISOString()}
    : null;
}

/** Derives `tier` and `tierExpiresAt` from the user's stored purchases. */
export function updateUserTier(
  {database, getCurrentTime}: Dependencies,
  userId: string,
): Promise<void> {
  return withUserLock(database, userId, async transaction => {
    const entitlement = await findEntitlement(
      transaction,
      userId,
      getCurrentTime(),
    );
    await transaction
      .update(users)
      .set({
        tier: entitlement ? PLAN_TERMS[entitlement.planId].tier : 'free',
        tierExpiresAt: entitlement && new Date(entitlement.expiresAt),
      })
      .where(eq(users.id, userId));
  });
}

/** Deletes the ownerless subscriptions whose receipts have all expired. */
export async function purgeOwnerlessPurchases({
  database,
  getCurrentTime,
}: Dependencies): Promise<void> {
  const now = getCurrentTime();
  const siblings = alias(purchases, 'siblings');
  const unexpiredSiblings = database
    .select({id: siblings.id})
    .from(siblings)
    .where(
      and(
        eq(siblings.subscriptionId, purchases.subscriptionId),
        gt(siblings.expiresAt, now),
      ),
    );
  await database
    .delete(purchases)
    .where(
      and(
        isNull(purchases.userId),
        lt(accessEndsAt, now),
        notExists(unexpiredSiblings),
      ),
    );
}
