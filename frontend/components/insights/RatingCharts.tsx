import type {ReactElement} from 'react';
import {useWindowDimensions, View} from 'react-native';

import type {Insights} from '@/store/insights';

import RatingChartCard from './RatingChartCard';

const MIN_TWO_COLUMN_WIDTH = 340;
const MAX_TWO_COLUMN_DAY_COUNT = 30;

type Props = {insights: Insights};

export default function RatingCharts({insights}: Props): ReactElement {
  const {width, fontScale} = useWindowDimensions();
  const hasTwoColumns =
    width / fontScale >= MIN_TWO_COLUMN_WIDTH &&
    insights.dates.length <= MAX_TWO_COLUMN_DAY_COUNT;
  return (
    <View className="-m-[5px] flex-row flex-wrap">
      {insights.series.map(series => (
        <View
          key={series.name}
          className={`p-[5px] ${hasTwoColumns ? 'w-1/2' : 'w-full'}`}
        >
          <RatingChartCard insights={insights} series={series} />
        </View>
      ))}
    </View>
  );
}
