import type {QuotaName, Usage} from '@moonwake/contracts/quotas';
import {format} from 'date-fns/format';

import {parseIsoDate} from './dates';

/** Returns null for an unlimited quota. After a downgrade, usage can exceed the limit. */
export function getRemainingCount({
  usedCount,
  limit,
}: Usage[QuotaName]): number | null {
  return limit === null ? null : Math.max(0, limit - usedCount);
}

/** For example "1 February". The date is in UTC, as the reset is. */
export function formatQuotaResetDate(resetsAt: string): string {
  return format(parseIsoDate(resetsAt.slice(0, 10)), 'd MMMM');
}
