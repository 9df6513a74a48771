import {COUNTRY_NAMES} from '@moonwake/contracts/countries';
import type {MapStat} from '@moonwake/contracts/mapStats';

import worldMap from '@/constants/worldMap.generated.json';

import type {Point} from './mapViewport';

const TOP_THEME_COUNT = 5;
const POSITIONS = new Map<string, Point>(Object.entries(worldMap.positions));

type ThemeCount = {label: string; count: number};

export type RankedCountry = {
  code: string;
  name: string;
  position: Point;
  /** The dreams that match the theme filter. */
  count: number;
  dreamCount: number;
};

/** Sums the rows by theme, most frequent first. */
export function rankThemes(stats: MapStat[]): ThemeCount[] {
  const countsByTheme = new Map<string, number>();
  for (const {theme, count} of stats) {
    if (theme !== null) {
      countsByTheme.set(theme, (countsByTheme.get(theme) ?? 0) + count);
    }
  }
  return Array.from(countsByTheme, ([label, count]) => ({label, count})).sort(
    (first, second) => second.count - first.count,
  );
}

export function listTopThemes(
  stats: MapStat[],
  countryCode: string,
): ThemeCount[] {
  return rankThemes(stats.filter(({country}) => country === countryCode)).slice(
    0,
    TOP_THEME_COUNT,
  );
}

/** A null `theme` ranks by each country's total. */
export function rankCountries(
  stats: MapStat[],
  theme: string | null,
): RankedCountry[] {
  const matchingStats = stats.filter(
    stat => theme === null || stat.theme === theme,
  );
  const statsByCountry = new Map(
    matchingStats.map(stat => [stat.country, stat]),
  );
  return Array.from(statsByCountry)
    .flatMap(([code, {count, dreamCount}]) => {
      const name = COUNTRY_NAMES.get(code);
      const position = POSITIONS.get(code);
      return name && position
        ? {
            code,
            name,
            position,
            dreamCount,
            count: theme === null ? dreamCount : count,
          }
        : [];
    })
    .sort((first, second) => second.count - first.count);
}
