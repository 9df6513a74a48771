import {useState, type ReactElement} from 'react';
import {View} from 'react-native';
import Animated, {useAnimatedStyle, withSpring} from 'react-native-reanimated';

import type {ColorName} from '@/constants/colors';
import {CARD_RADIUS} from '@/constants/layout';
import {useTheme} from '@/hooks/useTheme';

import Text from './Text';
import Touchable from './Touchable';

const SPRING_CONFIG = {duration: 250, dampingRatio: 1};

/** `pageColor` is the background of the page that the tab merges into. */
export type IndexTab<Value> = {
  value: Value;
  label: string;
  pageColor: ColorName;
};

type Props<Value> = {
  tabs: readonly IndexTab<Value>[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
};

export default function IndexTabs<Value extends string>({
  tabs,
  selectedValue,
  onSelect,
}: Props<Value>): ReactElement {
  const {colors} = useTheme();
  const [rowWidth, setRowWidth] = useState(0);
  const tabWidth = rowWidth / tabs.length;
  const selectedIndex = tabs.findIndex(({value}) => value === selectedValue);
  const positionStyle = useAnimatedStyle(() => ({
    transform: [
      {translateX: withSpring(selectedIndex * tabWidth, SPRING_CONFIG)},
    ],
  }));

  return (
    <View
      role="tablist"
      className="flex-row"
      onLayout={event => setRowWidth(event.nativeEvent.layout.width)}
    >
      <Animated.View
        style={[
          {
            position: 'absolute',
            top: 0,
            bottom: 0,
            width: tabWidth,
            borderTopLeftRadius: CARD_RADIUS,
            borderTopRightRadius: CARD_RADIUS,
            backgroundColor:
              colors[tabs[selectedIndex]?.pageColor ?? 'surfaceVariant'],
          },
          positionStyle,
        ]}
      />
      {tabs.map(({value, label}) => (
        <Touchable
          key={value}
          role="tab"
          aria-selected={value === selectedValue}
          className="min-h-11 flex-1 items-center justify-center"
          onPress={() => onSelect(value)}
        >
          <Text
            weight={value === selectedValue ? 'bold' : 'semibold'}
            color={value === selectedValue ? 'onSurface' : 'onSurfaceVariant'}
            maxFontSizeMultiplier={1.3}
          >
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}
