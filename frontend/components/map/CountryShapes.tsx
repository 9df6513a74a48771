import {memo, type ReactElement} from 'react';
import Animated, {
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import Svg, {Path} from 'react-native-svg';

import worldMap from '@/constants/worldMap.generated.json';
import {useTheme} from '@/hooks/useTheme';
import type {Viewport} from '@/utils/mapViewport';

const {width, height, path} = worldMap;

type Props = {viewport: SharedValue<Viewport>};

/** Drawn once. Gestures only transform the view. */
function CountryShapes({viewport}: Props): ReactElement {
  const {colors} = useTheme();
  const transformStyle = useAnimatedStyle(() => {
    const {x, y, scale} = viewport.get();
    return {transform: [{translateX: x}, {translateY: y}, {scale}]};
  });
  return (
    <Animated.View
      aria-hidden
      style={[
        {
          position: 'absolute',
          width,
          height,
          transformOrigin: 'top left',
          pointerEvents: 'none',
        },
        transformStyle,
      ]}
    >
      <Svg width={width} height={height}>
        <Path
          d={path}
          fill={colors.outlineVariant}
          stroke={colors.background}
          strokeWidth={0.7}
          strokeLinejoin="round"
        />
      </Svg>
    </Animated.View>
  );
}

export default memo(CountryShapes);
