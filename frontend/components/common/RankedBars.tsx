import type {ReactElement} from 'react';
import {View} from 'react-native';

import {formatCount} from '@/utils/formatCount';

import Text from './Text';
import Touchable from './Touchable';

/** Each `count` is a number of dreams. With `onSelect`, the rows are buttons. */
type Props = {
  rows: {label: string; count: number}[];
  onSelect?: (label: string) => void;
};

export default function RankedBars({rows, onSelect}: Props): ReactElement {
  const maxCount = Math.max(1, ...rows.map(({count}) => count));
  return (
    <View>
      {rows.map(({label, count}) => {
        const accessibilityLabel = `${label}, ${formatCount(count, 'dream')}`;
        const bar = (
          <View className="flex-row items-center gap-2 py-1.5">
            <Text variant="small" numberOfLines={1} className="w-[30%]">
              {label}
            </Text>
            <View className="flex-1 flex-row items-center gap-2">
              <View
                className="h-2 shrink rounded-full bg-primary"
                style={{width: `${(85 * count) / maxCount}%`}}
              />
              <Text variant="small" color="onSurfaceVariant">
                {count}
              </Text>
            </View>
          </View>
        );
        return onSelect ? (
          <Touchable
            key={label}
            aria-label={accessibilityLabel}
            className="min-h-11 justify-center"
            onPress={() => onSelect(label)}
          >
            {bar}
          </Touchable>
        ) : (
          <View key={label} accessible aria-label={accessibilityLabel}>
            {bar}
          </View>
        );
      })}
    </View>
  );
}
