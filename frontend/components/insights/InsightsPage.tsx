import {useMemo, type ReactElement} from 'react';
import {ScrollView, View} from 'react-native';

import HistoryCard from '@/components/coach/HistoryCard';
import EmptyState from '@/components/common/EmptyState';
import FilterChip from '@/components/common/FilterChip';
import SkeletonCards from '@/components/common/SkeletonCards';
import {useLoadState} from '@/hooks/journal/useRecords';
import {computeInsights} from '@/store/insights';
import type {DreamRecord} from '@/sync/record/types';
import {formatIsoDate} from '@/utils/dates';

import RatingCharts from './RatingCharts';
import TopLabelsCard from './TopLabelsCard';
import WeekdayHeatGrid from './WeekdayHeatGrid';

const DAY_COUNTS = [7, 30, 90];
const MIN_DREAM_COUNT = 3;

type Props = {
  records: DreamRecord[];
  dayCount: number;
  onChangeDayCount: (dayCount: number) => void;
  onSearch: (query: string) => void;
};

export default function InsightsPage({
  records,
  dayCount,
  onChangeDayCount,
  onSearch,
}: Props): ReactElement {
  const {status, firstPullStatus} = useLoadState();
  const isLoading = status === 'loading' || firstPullStatus === 'pending';
  const todayDate = formatIsoDate(new Date());
  const insights = useMemo(
    () => computeInsights(records, dayCount, todayDate),
    [records, dayCount, todayDate],
  );
  const hasEnoughDreams = insights.dreamCount >= MIN_DREAM_COUNT;

  return (
    <ScrollView
      className="flex-1 bg-surfaceVariant"
      contentContainerStyle={{flexGrow: 1}}
    >
      <View className="grow gap-2.5 px-4 pb-6 pt-3">
        <View role="radiogroup" className="-mb-1 flex-row flex-wrap gap-x-2">
          {DAY_COUNTS.map(count => (
            <FilterChip
              key={count}
              label={`${count} days`}
              isSelected={count === dayCount}
              onPress={() => onChangeDayCount(count)}
            />
          ))}
        </View>
        {hasEnoughDreams && (
          <>
            <RatingCharts insights={insights} />
            <HistoryCard />
            <TopLabelsCard
              title="Top themes"
              emptyMessage="Themes appear shortly after a dream syncs."
              rows={insights.topThemes}
              onSelect={onSearch}
            />
            <WeekdayHeatGrid insights={insights} />
            <TopLabelsCard
              title="Top tags"
              emptyMessage="Tag your dreams to see what comes up most."
              rows={insights.topTags}
              onSelect={onSearch}
            />
          </>
        )}
        {!hasEnoughDreams && isLoading && <SkeletonCards />}
        {!hasEnoughDreams && !isLoading && (
          <EmptyState
            icon="analytics-outline"
            title="Log a few more dreams to see patterns."
            message={`Your charts appear once you have ${MIN_DREAM_COUNT} dreams from the last ${dayCount} days.`}
          />
        )}
      </View>
    </ScrollView>
  );
}
