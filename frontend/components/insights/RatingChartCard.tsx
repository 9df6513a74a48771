import {MAX_RATING} from '@moonwake/contracts/limits';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import Card from '@/components/common/Card';
import Text from '@/components/common/Text';
import {RATING_LABELS} from '@/constants/ratings';
import type {Insights, RatingSeries} from '@/store/insights';
import {formatCount} from '@/utils/formatCount';

import {formatAxisDate} from './formatAxisDate';
import LineChart from './LineChart';

type Props = {insights: Insights; series: RatingSeries};

function describeSeries({average, points}: RatingSeries): string {
  if (average === null) {
    return 'not rated';
  }
  const values = points.map(({value}) => Number(value.toFixed(1)));
  return `average ${average.toFixed(1)} of ${MAX_RATING} over ${formatCount(points.length, 'day')}, lowest ${Math.min(...values)}, highest ${Math.max(...values)}, latest ${values.at(-1)}`;
}

export default function RatingChartCard({
  insights,
  series,
}: Props): ReactElement {
  const {label} = RATING_LABELS[series.name];
  return (
    <Card
      accessible
      role="img"
      aria-label={`${label}: ${describeSeries(series)}`}
      className="gap-1 p-3"
    >
      <View className="min-h-6 flex-row items-center justify-between">
        <Text variant="caption" color="onSurfaceVariant">
          {label}
        </Text>
        {series.average === null ? (
          <Text variant="caption" weight="semibold">
            Not rated
          </Text>
        ) : (
          <Text variant="heading">{series.average.toFixed(1)}</Text>
        )}
      </View>
      <LineChart points={series.points} dayCount={insights.dates.length} />
      <View className="flex-row justify-between pl-4">
        {[insights.startDate, insights.endDate].map(date => (
          <Text key={date} variant="caption" color="onSurfaceVariant">
            {formatAxisDate(date)}
          </Text>
        ))}
      </View>
    </Card>
  );
}
