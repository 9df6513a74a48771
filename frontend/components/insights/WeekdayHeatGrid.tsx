import {format} from 'date-fns/format';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import Card from '@/components/common/Card';
import Text from '@/components/common/Text';
import type {Insights} from '@/store/insights';
import {parseIsoDate} from '@/utils/dates';
import {getFirstWeekday} from '@/utils/deviceLocale';
import {formatCount} from '@/utils/formatCount';
import {listWeeks} from '@/utils/monthGrid';

import {formatAxisDate} from './formatAxisDate';
import HeatCell from './HeatCell';

const LEGEND_LABELS = ['None', '1 dream', '2 or more'];
const AXIS_TEXT = {
  variant: 'caption',
  color: 'onSurfaceVariant',
  maxFontSizeMultiplier: 1.15,
} as const;

type Props = {insights: Insights};

export default function WeekdayHeatGrid({
  insights: {startDate, endDate, dreamCountsByDate},
}: Props): ReactElement {
  const weeks = listWeeks(
    parseIsoDate(startDate),
    parseIsoDate(endDate),
    getFirstWeekday(),
  );
  const weekdays = (weeks[0] ?? []).map((date, dayIndex) => ({
    name: format(parseIsoDate(date), 'EEEE'),
    dreamCount: weeks.reduce(
      (sum, week) => sum + (dreamCountsByDate.get(week[dayIndex] ?? '') ?? 0),
      0,
    ),
  }));
  const description = weekdays
    .map(({name, dreamCount}) => `${name} ${formatCount(dreamCount, 'dream')}`)
    .join(', ');

  return (
    <Card className="gap-2 p-4">
      <Text role="heading" weight="bold">
        When you dream
      </Text>
      <View accessible role="img" aria-label={description} className="gap-1">
        <View className="flex-row gap-1">
          <View className="w-[50px]" />
          {weekdays.map(({name}) => (
            <Text key={name} {...AXIS_TEXT} className="flex-1 text-center">
              {name[0]}
            </Text>
          ))}
        </View>
        {weeks.map(week => (
          <View key={week[0]} className="h-5 flex-row gap-1">
            <Text {...AXIS_TEXT} className="w-[50px] self-center">
              {formatAxisDate(week[0] ?? startDate)}
            </Text>
            {week.map(date => (
              <HeatCell key={date} dreamCount={dreamCountsByDate.get(date)} />
            ))}
          </View>
        ))}
      </View>
      <View aria-hidden className="flex-row justify-end gap-3">
        {LEGEND_LABELS.map((label, dreamCount) => (
          <View key={label} className="flex-row items-center gap-1">
            <View className="h-3 w-3">
              <HeatCell dreamCount={dreamCount} />
            </View>
            <Text {...AXIS_TEXT}>{label}</Text>
          </View>
        ))}
      </View>
    </Card>
  );
}
