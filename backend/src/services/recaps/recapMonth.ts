import {sql, type SQL} from 'drizzle-orm';

import {dreams} from '../../db/tables/dreams';
import {getUtcMonth} from '../quotas/usage';

export function getPreviousMonth(time: Date): string {
  return getUtcMonth(
    new Date(Date.UTC(time.getUTCFullYear(), time.getUTCMonth() - 1)),
  );
}

export function matchDreamsInMonth(month: string): SQL {
  const firstDate = sql`${`${month}-01`}::date`;
  return sql`(${dreams.dreamDate} >= ${firstDate} and ${dreams.dreamDate} < ${firstDate} + interval '1 month')`;
}
