import {afterEach, expect, it, vi} from 'vitest';

import {computeInsights} from '@/store/insights';
import {createEmptyRecord, getSavedFields} from '@/sync/record/record';

const TODAY_DATE = '2026-03-14';

afterEach(() => vi.unstubAllEnvs());

function createRecord(fields = {}) {
  const record = createEmptyRecord('id');
  return {
    ...record,
    snapshot: {
      ...getSavedFields(record),
      dreamDate: TODAY_DATE,
      themes: [],
      ...fields,
    },
  };
}

function computeWeek(records) {
  return computeInsights(records, 7, TODAY_DATE);
}

it('has no point for an unrated dream or an empty day', () => {
  const {series} = computeWeek([
    createRecord({mood: 4}),
    createRecord({dreamDate: '2026-03-12'}),
  ]);

  expect(series[0]).toEqual({
    name: 'mood',
    average: 4,
    points: [{dayIndex: 6, value: 4}],
  });
});

it('has no average for a rating that was never set', () => {
  expect(computeWeek([createRecord()]).series[0].average).toBeNull();
});

it('averages the rated dreams of one day', () => {
  const {series} = computeWeek([2, 5, null].map(mood => createRecord({mood})));

  expect(series[0].points).toEqual([{dayIndex: 6, value: 3.5}]);
});

it('assigns a dream that was backdated by 10 days to its dream date', () => {
  const records = [
    createRecord({
      dreamDate: '2026-03-04',
      createdAt: `${TODAY_DATE}T08:00:00Z`,
    }),
  ];

  expect(computeWeek(records).dreamCount).toBe(0);
  expect(
    computeInsights(records, 30, TODAY_DATE).dreamCountsByDate.get(
      '2026-03-04',
    ),
  ).toBe(1);
});

it.each(['2026-03-10', '2026-11-03'])(
  'has seven distinct dates across the clock change before %s',
  todayDate => {
    vi.stubEnv('TZ', 'America/Los_Angeles');

    expect(new Set(computeInsights([], 7, todayDate).dates).size).toBe(7);
  },
);

it.each(['Asia/Tokyo', 'America/Los_Angeles'])(
  'counts a dream on the same date in %s',
  timeZone => {
    vi.stubEnv('TZ', timeZone);

    expect(
      computeWeek([createRecord()]).dreamCountsByDate.get(TODAY_DATE),
    ).toBe(1);
  },
);

it("includes a dream that is dated after the device's today", () => {
  const {dreamCountsByDate} = computeWeek([
    createRecord({dreamDate: '2026-03-15'}),
  ]);

  expect(dreamCountsByDate.get('2026-03-15')).toBe(1);
});

it('includes an edit that has not synced', () => {
  const record = {...createRecord({mood: 1}), changes: {fields: {mood: 5}}};

  expect(computeWeek([record]).series[0].average).toBe(5);
});

it('excludes a dream whose deletion has not synced', () => {
  const record = {...createRecord(), changes: {isDeletion: true}};

  expect(computeWeek([record]).dreamCount).toBe(0);
});

it('ranks themes by count, then by name', () => {
  const {topThemes} = computeWeek([
    createRecord({themes: ['water', 'house']}),
    createRecord({themes: ['water', 'door']}),
  ]);

  expect(topThemes.map(({label}) => label)).toEqual(['water', 'door', 'house']);
});
