import type {MediaItem} from '@moonwake/contracts/media';
import {sql, type SQL} from 'drizzle-orm';

/**
 * A column for a query on `dreams`: the dream's media items, newest first.
 * The names are literal because Drizzle drops table qualifiers from the columns
 * of a single-table query.
 */
export function selectDreamMedia({isReadyOnly = false} = {}): SQL<MediaItem[]> {
  return sql<MediaItem[]>`(
    select coalesce(json_agg(json_build_object(
      'id', item.id,
      'dreamId', item.dream_id,
      'kind', item.kind,
      'style', item.style,
      'status', item.status,
      'storageKey', item.storage_key,
      'jobId', item.job_id,
      'error', item.error,
      'createdAt', to_char(item.created_at at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')
    ) order by item.created_at desc, item.id), '[]')
    from media_items item
    where item.dream_id = dreams.id ${sql`and item.status = 'ready'`.if(isReadyOnly)}
  )`;
}
