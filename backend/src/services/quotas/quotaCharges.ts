import type {QuotaName} from '@moonwake/contracts/quotas';
import {sql} from 'drizzle-orm';

import type {Transaction} from '../../db/database';
import {usageMonths} from '../../db/tables/generation';
import {getUtcMonth} from './usage';

/** A job is charged to the UTC month of its `createdAt`. */
type ChargedJob = {userId: string; createdAt: Date};

async function addUsage(
  transaction: Transaction,
  {userId, createdAt}: ChargedJob,
  quotaNames: QuotaName[],
  increment: number,
): Promise<void> {
  for (const name of quotaNames) {
    await transaction
      .insert(usageMonths)
      .values({
        userId,
        month: getUtcMonth(createdAt),
        [name]: Math.max(0, increment),
      })
      .onConflictDoUpdate({
        target: [usageMonths.userId, usageMonths.month],
        set: {[name]: sql`greatest(0, ${usageMonths[name]} + ${increment})`},
      });
  }
}

/** `transaction` must hold the user lock. */
export function chargeQuota(
  transaction: Transaction,
  job: ChargedJob,
  quotaNames: QuotaName[],
): Promise<void> {
  return addUsage(transaction, job, quotaNames, 1);
}

/** `transaction` must hold the user lock. */
export function refundQuota(
  transaction: Transaction,
  job: ChargedJob,
  quotaNames: QuotaName[],
): Promise<void> {
  return addUsage(transaction, job, quotaNames, -1);
}
