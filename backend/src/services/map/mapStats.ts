import {
  MAP_WINDOW_DAYS,
  MIN_COUNTRY_DREAM_COUNT,
  type MapStat,
} from '@moonwake/contracts/mapStats';
import {subHours} from 'date-fns/subHours';
import {desc, eq, sql} from 'drizzle-orm';

import {withAdvisoryLock} from '../../db/advisoryLock';
import {countryThemeStats} from '../../db/tables/social';
import type {Dependencies} from '../../dependencies';

/** Readers get the previous rows until the transaction commits. */
export function rebuildMapStats({
  database,
  getCurrentTime,
}: Dependencies): Promise<void> {
  return withAdvisoryLock(database, 'rebuild-map-stats', async transaction => {
    const now = getCurrentTime();
    // Hours, because `subDays` depends on the process's time zone.
    const windowStart = subHours(now, MAP_WINDOW_DAYS * 24);

    await transaction.delete(countryThemeStats);
    await transaction.execute(sql`
      with recent_dreams as (
        select users.country, dreams.themes
        from dreams join users on users.id = dreams.user_id
        where dreams.visibility = 'public' and not dreams.hidden
          and dreams.published_at > ${windowStart}
          and users.country is not null and users.deleted_at is null
      ), country_totals as (
        select country, count(*) as dream_count from recent_dreams
        group by country having count(*) >= ${MIN_COUNTRY_DREAM_COUNT}
      ), theme_totals as (
        select country, theme, count(*) as theme_count
        from recent_dreams, jsonb_array_elements_text(themes) theme
        group by country, theme
      )
      insert into country_theme_stats (country, theme, count, dream_count, window_end)
      select country, theme, coalesce(theme_count, dream_count), dream_count,
        (${now}::timestamptz at time zone 'UTC')::date
      from country_totals left join theme_totals using (country)
    `);
  });
}

export function listMapStats(
  {database}: Dependencies,
  theme?: string,
): Promise<MapStat[]> {
  return database
    .select()
    .from(countryThemeStats)
    .where(theme ? eq(countryThemeStats.theme, theme) : undefined)
    .orderBy(
      countryThemeStats.country,
      desc(countryThemeStats.count),
      countryThemeStats.theme,
    );
}
