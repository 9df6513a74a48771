import {addMonths} from 'date-fns/addMonths';
import {startOfMonth} from 'date-fns/startOfMonth';
import {useMemo, useState} from 'react';

import {getDreamDate} from '@/sync/record/record';
import type {DreamRecord} from '@/sync/record/types';
import {formatIsoDate, getLastNightDate, parseIsoDate} from '@/utils/dates';
import {getFirstWeekday} from '@/utils/deviceLocale';
import {isInSameMonth, listMonthWeeks} from '@/utils/monthGrid';

export type DreamCalendar = {
  selectedDate: string;
  todayDate: string;
  weeks: string[][];
  getRecordsOnDate: (date: string) => DreamRecord[];
  selectDate: (date: string) => void;
  changeMonth: (monthOffset: number) => void;
};

function groupByDate(records: DreamRecord[]): Map<string, DreamRecord[]> {
  const recordsByDate = new Map<string, DreamRecord[]>();
  for (const record of records) {
    const group = recordsByDate.get(getDreamDate(record)) ?? [];
    group.push(record);
    recordsByDate.set(getDreamDate(record), group);
  }
  return recordsByDate;
}

export function useDreamCalendar(records: DreamRecord[]): DreamCalendar {
  const [selectedDate, selectDate] = useState(() =>
    getLastNightDate(new Date()),
  );
  const recordsByDate = useMemo(() => groupByDate(records), [records]);

  return {
    selectedDate,
    todayDate: formatIsoDate(new Date()),
    weeks: listMonthWeeks(selectedDate, getFirstWeekday()),
    getRecordsOnDate: date => recordsByDate.get(date) ?? [],
    selectDate,
    changeMonth(monthOffset) {
      const firstDate = formatIsoDate(
        startOfMonth(addMonths(parseIsoDate(selectedDate), monthOffset)),
      );
      const latestDreamDate = [...recordsByDate.keys()].find(date =>
        isInSameMonth(date, firstDate),
      );
      selectDate(latestDreamDate ?? firstDate);
    },
  };
}
