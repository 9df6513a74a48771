import type {ReactElement} from 'react';
import Animated, {
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';

import {METER_BAR_COUNT} from '@/constants/recording';
import {useTheme} from '@/hooks/useTheme';

const MIN_SCALE = 0.03;

type Props = {index: number; levels: SharedValue<number[]>};

export default function LevelBar({index, levels}: Props): ReactElement {
  const {colors} = useTheme();
  const scaleStyle = useAnimatedStyle(() => ({
    transform: [{scaleY: Math.max(MIN_SCALE, levels.get()[index] ?? 0)}],
  }));
  const opacity = 0.35 + (0.65 * index) / METER_BAR_COUNT;
  return (
    <Animated.View
      style={[
        {width: 4, borderRadius: 2, backgroundColor: colors.primary, opacity},
        scaleStyle,
      ]}
    />
  );
}
