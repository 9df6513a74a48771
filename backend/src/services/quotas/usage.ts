import {
  QUOTA_LIMITS,
  type QuotaName,
  type Usage,
} from '@moonwake/contracts/quotas';
import {and, eq} from 'drizzle-orm';

import type {QueryExecutor} from '../../db/database';
import {usageMonths} from '../../db/tables/generation';
import type {UserRow} from '../../db/tables/users';
import type {Dependencies} from '../../dependencies';
import {getEffectiveTier} from '../users/users';

/** Returns `YYYY-MM`. */
export function getUtcMonth(time: Date): string {
  return time.toISOString().slice(0, 7);
}

function getQuotaResetTime(now: Date): Date {
  return new Date(Date.UTC(now.getUTCFullYear(), now.getUTCMonth() + 1));
}

export async function readUsage(
  executor: QueryExecutor,
  user: UserRow,
  now: Date,
): Promise<Usage> {
  const [counts] = await executor
    .select()
    .from(usageMonths)
    .where(
      and(
        eq(usageMonths.userId, user.id),
        eq(usageMonths.month, getUtcMonth(now)),
      ),
    );
  const getQuotaUsage = (name: QuotaName): Usage[QuotaName] => ({
    usedCount: counts?.[name] ?? 0,
    limit: QUOTA_LIMITS[getEffectiveTier(user, now)][name],
  });
  return {
    images: getQuotaUsage('images'),
    videos: getQuotaUsage('videos'),
    coach: getQuotaUsage('coach'),
    faces: getQuotaUsage('faces'),
    resetsAt: getQuotaResetTime(now).toISOString(),
  };
}

export function getUsage(
  {database, getCurrentTime}: Dependencies,
  user: UserRow,
): Promise<Usage> {
  return readUsage(database, user, getCurrentTime());
}
