import {afterEach, expect, it, vi} from 'vitest';

import {formatLongDate, formatShortDate, getLastNightDate} from '@/utils/dates';
import {listMonthWeeks} from '@/utils/monthGrid';

const MONDAY = 1;

afterEach(() => vi.unstubAllEnvs());

it("dates a dream saved at 04:00 in Tokyo on Tokyo's previous day", () => {
  vi.stubEnv('TZ', 'Asia/Tokyo');

  expect(getLastNightDate(new Date('2026-03-15T04:00:00+09:00'))).toBe(
    '2026-03-14',
  );
});

it.each(['Asia/Tokyo', 'America/Los_Angeles'])(
  'shows the same dream date in list, detail and calendar in %s',
  timeZone => {
    vi.stubEnv('TZ', timeZone);
    const now = new Date('2026-06-01T12:00:00Z');

    expect(formatShortDate('2026-03-14', now)).toBe('Sat 14 Mar');
    expect(formatLongDate('2026-03-14', now)).toBe('Saturday 14 March');
    expect(listMonthWeeks('2026-03-14', MONDAY)[2][5]).toBe('2026-03-14');
  },
);

it('adds the year to a date in another year', () => {
  expect(formatShortDate('2025-03-14', new Date(2026, 5, 1))).toBe(
    'Fri 14 Mar 2025',
  );
});

it.each(['2026-03-08', '2026-11-01'])(
  'has seven distinct dates in the week of the clock change on %s',
  date => {
    vi.stubEnv('TZ', 'America/Los_Angeles');

    const week = listMonthWeeks(date, 0).find(dates => dates.includes(date));

    expect(new Set(week).size).toBe(7);
  },
);
