import type {ReactElement} from 'react';
import {View} from 'react-native';

import type {DreamCalendar} from '@/hooks/journal/useDreamCalendar';
import {isInSameMonth} from '@/utils/monthGrid';

import DateButton from './DateButton';

type Props = {calendar: DreamCalendar; weekHeight: number};

export default function MonthGrid({calendar, weekHeight}: Props): ReactElement {
  const {weeks, selectedDate, todayDate, getRecordsOnDate, selectDate} =
    calendar;
  return (
    <View className="px-1.5">
      {weeks.map(week => (
        <View key={week[0]} className="flex-row" style={{height: weekHeight}}>
          <View className="absolute inset-x-2.5 top-0 h-px bg-outlineVariant" />
          {week.map(date =>
            isInSameMonth(date, selectedDate) ? (
              <DateButton
                key={date}
                date={date}
                todayDate={todayDate}
                dreamCount={getRecordsOnDate(date).length}
                isSelected={date === selectedDate}
                onPress={() => selectDate(date)}
              />
            ) : (
              <View key={date} className="flex-1" />
            ),
          )}
        </View>
      ))}
    </View>
  );
}
