import type {ImageStyle} from '@moonwake/contracts/media';
import {useId, type ReactElement} from 'react';
import {Defs, LinearGradient, Path, Rect, Stop, Svg} from 'react-native-svg';

import {STYLE_SAMPLES} from '@/constants/styleSamples';

type Props = {imageStyle: ImageStyle};

export default function StyleSample({imageStyle}: Props): ReactElement {
  const gradientId = useId();
  const {skyColors, shapes} = STYLE_SAMPLES[imageStyle];
  return (
    <Svg width="100%" height="100%" viewBox="0 0 120 90">
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="0.75">
          <Stop offset="0" stopColor={skyColors[0]} />
          <Stop offset="1" stopColor={skyColors[1]} />
        </LinearGradient>
      </Defs>
      <Rect width={120} height={90} fill={`url(#${gradientId})`} />
      {shapes.map(shape => (
        <Path key={shape.d} {...shape} />
      ))}
    </Svg>
  );
}
