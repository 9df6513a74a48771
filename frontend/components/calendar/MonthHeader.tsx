import {format} from 'date-fns/format';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import IconButton from '@/components/common/IconButton';
import Text from '@/components/common/Text';
import type {DreamCalendar} from '@/hooks/journal/useDreamCalendar';
import {formatMonth, parseIsoDate} from '@/utils/dates';
import {isInSameMonth} from '@/utils/monthGrid';

export const MONTH_HEADER_HEIGHT = 88;

type Props = {calendar: DreamCalendar};

export default function MonthHeader({calendar}: Props): ReactElement {
  const {selectedDate, todayDate, weeks, changeMonth} = calendar;
  return (
    <View
      className="justify-between pb-2 pt-3"
      style={{height: MONTH_HEADER_HEIGHT}}
    >
      <View className="flex-row items-center pl-5 pr-2.5">
        <Text
          role="heading"
          aria-live="polite"
          variant="subtitle"
          numberOfLines={1}
          adjustsFontSizeToFit
          className="flex-1"
        >
          {formatMonth(selectedDate)}
        </Text>
        <IconButton
          icon="chevron-back"
          label="Previous month"
          size={22}
          color="primary"
          onPress={() => changeMonth(-1)}
        />
        <IconButton
          icon="chevron-forward"
          label="Next month"
          size={22}
          color="primary"
          isDisabled={isInSameMonth(selectedDate, todayDate)}
          onPress={() => changeMonth(1)}
        />
      </View>
      <View aria-hidden className="flex-row px-1.5">
        {weeks[0]?.map(date => (
          <Text
            key={date}
            variant="caption"
            color="onSurfaceVariant"
            maxFontSizeMultiplier={1.2}
            className="flex-1 text-center uppercase"
          >
            {format(parseIsoDate(date), 'EEE')}
          </Text>
        ))}
      </View>
    </View>
  );
}
