import type {ReactElement} from 'react';
import {View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';

import type {RankedCountry} from '@/utils/mapRanking';
import {projectPoint, type Viewport} from '@/utils/mapViewport';

const MIN_DIAMETER = 12;
const MAX_DIAMETER = 32;

type Props = {
  country: RankedCountry;
  maxCount: number;
  isSelected: boolean;
  viewport: SharedValue<Viewport>;
};

/** Its area is proportional to the count, at every zoom level. */
export default function CountryMarker({
  country: {code, count, position},
  maxCount,
  isSelected,
  viewport,
}: Props): ReactElement {
  const diameter = Math.max(
    MIN_DIAMETER,
    MAX_DIAMETER * Math.sqrt(count / maxCount),
  );
  const positionStyle = useAnimatedStyle(() => {
    const {x, y} = projectPoint(viewport.get(), position);
    return {
      transform: [
        {translateX: x - diameter / 2},
        {translateY: y - diameter / 2},
      ],
    };
  });
  return (
    <Animated.View
      testID={`marker-${code}`}
      style={[
        {position: 'absolute', width: diameter, height: diameter},
        positionStyle,
      ]}
    >
      <View
        className={`flex-1 rounded-full border-[1.5px] ${isSelected ? 'border-onSurface' : 'border-primary'}`}
      >
        <View
          className={`flex-1 rounded-full bg-primary ${isSelected ? 'opacity-100' : 'opacity-50'}`}
        />
      </View>
    </Animated.View>
  );
}
