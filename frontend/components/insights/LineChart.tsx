import {MAX_RATING, MIN_RATING} from '@moonwake/contracts/limits';
import {Fragment, useState, type ReactElement} from 'react';
import {View} from 'react-native';
import {Circle, Line, Path, Svg, Text as SvgText} from 'react-native-svg';

import {FONT_FAMILIES} from '@/constants/typography';
import {useTheme} from '@/hooks/useTheme';
import type {RatingSeries} from '@/store/insights';

const HEIGHT = 68;
const PADDING = 6;
const AXIS_WIDTH = 16;
const AXIS_RATINGS = [1, 3, 5];

type Props = {points: RatingSeries['points']; dayCount: number};

/** The solid line joins consecutive days. A dotted one crosses days without a rating. */
export default function LineChart({points, dayCount}: Props): ReactElement {
  const {colors} = useTheme();
  const [width, setWidth] = useState(0);
  const getX = (dayIndex: number): number =>
    AXIS_WIDTH + (dayIndex / (dayCount - 1)) * (width - AXIS_WIDTH - PADDING);
  const getY = (rating: number): number =>
    PADDING +
    ((MAX_RATING - rating) / (MAX_RATING - MIN_RATING)) *
      (HEIGHT - 2 * PADDING);
  const createPath = (maxDayStep: number): string =>
    points
      .map(({dayIndex, value}, index) => {
        const previous = points[index - 1];
        const isJoined = previous && dayIndex - previous.dayIndex <= maxDayStep;
        return `${isJoined ? 'L' : 'M'}${getX(dayIndex)} ${getY(value)}`;
      })
      .join('');

  return (
    <View
      style={{height: HEIGHT}}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
    >
      <Svg width={width} height={HEIGHT}>
        {AXIS_RATINGS.map(rating => (
          <Fragment key={rating}>
            <SvgText
              y={getY(rating) + 4}
              fontSize={11}
              fontFamily={FONT_FAMILIES.regular}
              fill={colors.onSurfaceVariant}
            >
              {rating}
            </SvgText>
            <Line
              x1={AXIS_WIDTH}
              x2={width}
              y1={getY(rating)}
              y2={getY(rating)}
              stroke={colors.outlineVariant}
            />
          </Fragment>
        ))}
        <Path
          d={createPath(dayCount)}
          fill="none"
          stroke={colors.primary}
          strokeOpacity={0.55}
          strokeDasharray="2 3"
        />
        <Path
          d={createPath(1)}
          fill="none"
          stroke={colors.primary}
          strokeWidth={2}
          strokeLinejoin="round"
        />
        {points.map(({dayIndex, value}) => (
          <Circle
            key={dayIndex}
            cx={getX(dayIndex)}
            cy={getY(value)}
            r={2.2}
            fill={colors.primary}
          />
        ))}
      </Svg>
    </View>
  );
}
