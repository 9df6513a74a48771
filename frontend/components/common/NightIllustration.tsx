import {useId, type ReactElement} from 'react';
import {View} from 'react-native';
import {
  Circle,
  Defs,
  LinearGradient,
  Path,
  Rect,
  Stop,
  Svg,
} from 'react-native-svg';

import {ILLUSTRATION_COLORS} from '@/constants/colors';

const STARS = [
  {cx: 22, cy: 28, r: 0.7},
  {cx: 35, cy: 14, r: 0.5},
  {cx: 41, cy: 33, r: 0.8},
  {cx: 55, cy: 11, r: 0.7},
  {cx: 13, cy: 44, r: 0.5},
  {cx: 88, cy: 46, r: 0.5},
];

type Props = {size: number};

export default function NightIllustration({size}: Props): ReactElement {
  const gradientId = useId();
  const {skyTop, skyBottom, moon, farHill, middleHill, nearHill} =
    ILLUSTRATION_COLORS;
  return (
    <View aria-hidden className="overflow-hidden rounded-full">
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="0.7">
            <Stop offset="0" stopColor={skyTop} />
            <Stop offset="1" stopColor={skyBottom} />
          </LinearGradient>
        </Defs>
        <Rect width={100} height={100} fill={`url(#${gradientId})`} />
        {STARS.map(star => (
          <Circle key={star.cx} {...star} fill={moon} />
        ))}
        <Circle cx={69} cy={35} r={18} fill={moon} opacity={0.16} />
        <Circle cx={69} cy={35} r={11} fill={moon} />
        <Path d="M0 60C18 50 30 68 54 68S86 64 100 63V100H0Z" fill={farHill} />
        <Path
          d="M0 77C22 66 44 74 64 78S90 80 100 78V100H0Z"
          fill={middleHill}
        />
        <Path d="M0 89C30 84 66 85 100 89V100H0Z" fill={nearHill} />
      </Svg>
    </View>
  );
}
