import {RATING_NAMES, type RatingName} from '@moonwake/contracts/dream';
import {subDays} from 'date-fns/subDays';

import {getSavedFields, hasSavedDream} from '@/sync/record/record';
import type {DreamFields, DreamRecord} from '@/sync/record/types';
import {formatIsoDate, parseIsoDate} from '@/utils/dates';

const TOP_LABEL_COUNT = 5;

export type LabelCount = {label: string; count: number};

export type RatingSeries = {
  name: RatingName;
  /** The mean over rated dreams, or null if none is rated. */
  average: number | null;
  /** One point for each day that has a rating. `dayIndex` indexes `dates`. */
  points: {dayIndex: number; value: number}[];
};

export type Insights = {
  startDate: string;
  endDate: string;
  /** Every date in the range, oldest first. */
  dates: string[];
  dreamCount: number;
  dreamCountsByDate: Map<string, number>;
  series: RatingSeries[];
  topThemes: LabelCount[];
  topTags: LabelCount[];
};

function getAverageRating(
  dreams: DreamFields[],
  name: RatingName,
): number | null {
  const ratings = dreams
    .map(dream => dream[name])
    .filter(rating => rating !== null);
  return ratings.length > 0
    ? ratings.reduce((sum, rating) => sum + rating) / ratings.length
    : null;
}

function rankLabels(labelLists: string[][]): LabelCount[] {
  const counts = new Map<string, number>();
  for (const label of labelLists.flat()) {
    counts.set(label, (counts.get(label) ?? 0) + 1);
  }
  return Array.from(counts, ([label, count]) => ({label, count}))
    .sort(
      (first, second) =>
        second.count - first.count || (first.label < second.label ? -1 : 1),
    )
    .slice(0, TOP_LABEL_COUNT);
}

/** Summarises the saved dreams of the last `dayCount` dates, by `dreamDate`. */
export function computeInsights(
  records: DreamRecord[],
  dayCount: number,
  todayDate: string,
): Insights {
  const savedDreams = records.filter(hasSavedDream).map(record => ({
    fields: getSavedFields(record),
    themes: record.snapshot?.themes ?? [],
  }));
  // A dream that was saved further east can be dated after this device's today.
  const endDate = savedDreams.reduce(
    (latest, {fields}) =>
      fields.dreamDate > latest ? fields.dreamDate : latest,
    todayDate,
  );
  const endTime = parseIsoDate(endDate);
  const getDate = (dayIndex: number): string =>
    formatIsoDate(subDays(endTime, dayCount - 1 - dayIndex));
  const startDate = getDate(0);
  const dates = Array.from({length: dayCount}, (_, index) => getDate(index));

  const dreams = savedDreams.filter(
    ({fields}) => fields.dreamDate >= startDate,
  );
  const allFields = dreams.map(({fields}) => fields);
  const fieldsByDate = new Map<string, DreamFields[]>(
    dates.map(date => [date, []]),
  );
  allFields.forEach(fields => fieldsByDate.get(fields.dreamDate)?.push(fields));

  return {
    startDate,
    endDate,
    dates,
    dreamCount: dreams.length,
    dreamCountsByDate: new Map(
      Array.from(fieldsByDate, ([date, {length}]) => [date, length]),
    ),
    series: RATING_NAMES.map(name => ({
      name,
      average: getAverageRating(allFields, name),
      points: [...fieldsByDate.values()].flatMap((dayFields, dayIndex) => {
        const value = getAverageRating(dayFields, name);
        return value === null ? [] : {dayIndex, value};
      }),
    })),
    topThemes: rankLabels(dreams.map(({themes}) => themes)),
    topTags: rankLabels(allFields.map(({tags}) => tags)),
  };
}
