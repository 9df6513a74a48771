import type {CoachAnalysis} from '@moonwake/contracts/coach';
import {format} from 'date-fns/format';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import ListRow from '@/components/common/ListRow';
import Text from '@/components/common/Text';
import {formatIsoDate, formatLongDate} from '@/utils/dates';

type Props = {
  analyses: CoachAnalysis[];
  onSelect: (analysisId: string) => void;
};

export default function OtherAnalyses({
  analyses,
  onSelect,
}: Props): ReactElement | null {
  if (analyses.length === 0) {
    return null;
  }
  return (
    <View className="mt-2.5">
      <Text role="heading" variant="heading">
        Other reflections
      </Text>
      {analyses.map(({id, createdAt}, index) => (
        <ListRow
          key={id}
          icon="chatbubble-ellipses-outline"
          color="primary"
          label={formatLongDate(formatIsoDate(new Date(createdAt)))}
          value={format(createdAt, 'HH:mm')}
          isLast={index === analyses.length - 1}
          onPress={() => onSelect(id)}
        />
      ))}
    </View>
  );
}
