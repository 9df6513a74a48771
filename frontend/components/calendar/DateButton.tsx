import type {ReactElement} from 'react';
import {View} from 'react-native';

import Text from '@/components/common/Text';
import Touchable from '@/components/common/Touchable';
import type {ColorName} from '@/constants/colors';
import {formatLongDate, parseIsoDate} from '@/utils/dates';
import {formatCount} from '@/utils/formatCount';

const MAX_DOT_COUNT = 3;

function getDateColor(date: string, todayDate: string): ColorName {
  if (date === todayDate) {
    return 'primary';
  }
  return date > todayDate ? 'onSurfaceVariant' : 'onSurface';
}

type Props = {
  date: string;
  todayDate: string;
  dreamCount: number;
  isSelected: boolean;
  onPress: () => void;
};

export default function DateButton({
  date,
  todayDate,
  dreamCount,
  isSelected,
  onPress,
}: Props): ReactElement {
  return (
    <Touchable
      aria-label={`${formatLongDate(date)}, ${formatCount(dreamCount, 'dream')}`}
      aria-selected={isSelected}
      // A dream logged in an earlier time zone can be dated tomorrow.
      disabled={date > todayDate && dreamCount === 0}
      className="flex-1 items-center justify-center gap-0.5"
      onPress={onPress}
    >
      <View
        className={`h-8 w-8 items-center justify-center overflow-hidden rounded-full ${isSelected ? 'bg-primary' : 'bg-surface'}`}
      >
        <Text
          weight={isSelected || date === todayDate ? 'bold' : 'regular'}
          color={isSelected ? 'onPrimary' : getDateColor(date, todayDate)}
          maxFontSizeMultiplier={1.3}
        >
          {parseIsoDate(date).getDate()}
        </Text>
      </View>
      <View className="h-[5px] flex-row gap-[3px]">
        {Array.from(
          {length: Math.min(dreamCount, MAX_DOT_COUNT)},
          (_, index) => (
            <View key={index} className="w-[5px] rounded-full bg-primary" />
          ),
        )}
      </View>
    </Touchable>
  );
}
