import {useState, type ReactElement} from 'react';
import {ScrollView, View} from 'react-native';

import {MIN_TARGET_SIZE} from '@/constants/layout';
import {useDreamCalendar} from '@/hooks/journal/useDreamCalendar';
import type {DreamRecord} from '@/sync/record/types';

import DaySheet from './DaySheet';
import MonthGrid from './MonthGrid';
import MonthHeader, {MONTH_HEADER_HEIGHT} from './MonthHeader';

const MAX_WEEK_HEIGHT = 58;
const PREFERRED_SHEET_HEIGHT = 220;
const MIN_SHEET_HEIGHT = 84;

type Props = {records: DreamRecord[]};

export default function CalendarPage({records}: Props): ReactElement {
  const calendar = useDreamCalendar(records);
  const [pageHeight, setPageHeight] = useState(0);

  const weekCount = calendar.weeks.length;
  const availableHeight = pageHeight - MONTH_HEADER_HEIGHT;
  const weekHeight = Math.min(
    MAX_WEEK_HEIGHT,
    Math.max(
      MIN_TARGET_SIZE,
      (availableHeight - PREFERRED_SHEET_HEIGHT) / weekCount,
    ),
  );
  const sheetHeight = Math.max(
    MIN_SHEET_HEIGHT,
    availableHeight - weekHeight * weekCount,
  );

  return (
    <View
      testID="calendar-page"
      className="flex-1 overflow-hidden bg-surface"
      onLayout={event =>
        setPageHeight(event.nativeEvent.layout.height || pageHeight)
      }
    >
      <ScrollView
        bounces={false}
        contentContainerStyle={{paddingBottom: sheetHeight}}
      >
        <MonthHeader calendar={calendar} />
        <MonthGrid calendar={calendar} weekHeight={weekHeight} />
      </ScrollView>
      {pageHeight > 0 && (
        <DaySheet
          date={calendar.selectedDate}
          records={calendar.getRecordsOnDate(calendar.selectedDate)}
          collapsedHeight={sheetHeight}
        />
      )}
    </View>
  );
}
