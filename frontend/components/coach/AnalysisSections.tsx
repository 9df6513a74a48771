import {COACH_NOTICE, type CoachAnalysis} from '@moonwake/contracts/coach';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import Card from '@/components/common/Card';
import Chip from '@/components/common/Chip';
import Text from '@/components/common/Text';

const HEADINGS_BY_SCOPE = {
  dream: {
    symbols: 'Symbols',
    emotions: 'Emotions',
    summary: 'A possible meaning',
  },
  history: {
    symbols: 'Recurring symbols',
    emotions: 'Emotional patterns',
    summary: 'Themes over time',
  },
};

type Props = {analysis: CoachAnalysis};

export default function AnalysisSections({analysis}: Props): ReactElement {
  const headings = HEADINGS_BY_SCOPE[analysis.scope];
  return (
    <View className="gap-2.5">
      <Text role="heading" variant="heading" className="mt-1">
        {headings.symbols}
      </Text>
      {analysis.symbols.map(({name, meaning}, index) => (
        <Card key={index} className="px-4 py-3">
          <Text weight="semibold" color="primary">
            {name}
          </Text>
          <Text variant="small" selectable>
            {meaning}
          </Text>
        </Card>
      ))}
      <Text role="heading" variant="heading" className="mt-2.5">
        {headings.emotions}
      </Text>
      <View className="flex-row flex-wrap gap-2">
        {analysis.emotions.map(emotion => (
          <Chip key={emotion} label={emotion} size="large" />
        ))}
      </View>
      <Text role="heading" variant="heading" className="mt-2.5">
        {headings.summary}
      </Text>
      <Text variant="dream" selectable>
        {analysis.summary.replace(COACH_NOTICE, '').trim()}
      </Text>
      <View className="h-px bg-outlineVariant" />
      <Text variant="small" color="onSurfaceVariant">
        {COACH_NOTICE}
      </Text>
    </View>
  );
}
