import type {MapStat} from '@moonwake/contracts/mapStats';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import IconButton from '@/components/common/IconButton';
import RankedBars from '@/components/common/RankedBars';
import Text from '@/components/common/Text';
import {formatCount} from '@/utils/formatCount';
import {listTopThemes, type RankedCountry} from '@/utils/mapRanking';

type Props = {country: RankedCountry; stats: MapStat[]; onClose: () => void};

export default function CountryThemes({
  country,
  stats,
  onClose,
}: Props): ReactElement {
  const themes = listTopThemes(stats, country.code);
  return (
    <View aria-live="polite" className="gap-1">
      <View className="-mr-2.5 flex-row items-center">
        <View className="flex-1 flex-row flex-wrap items-baseline justify-between gap-x-2">
          <Text role="heading" variant="subtitle">
            {country.name}
          </Text>
          <Text variant="small" color="onSurfaceVariant">
            {formatCount(country.dreamCount, 'public dream')}
          </Text>
        </View>
        <IconButton
          icon="close"
          label="Back to all countries"
          onPress={onClose}
        />
      </View>
      {themes.length > 0 ? (
        <RankedBars rows={themes} />
      ) : (
        <Text color="onSurfaceVariant">These dreams have no themes yet.</Text>
      )}
    </View>
  );
}
