import {
  MAP_WINDOW_DAYS,
  MIN_COUNTRY_DREAM_COUNT,
} from '@moonwake/contracts/mapStats';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import Icon from '@/components/common/Icon';
import Text from '@/components/common/Text';
import Touchable from '@/components/common/Touchable';
import worldMap from '@/constants/worldMap.generated.json';
import {formatCount} from '@/utils/formatCount';
import type {RankedCountry} from '@/utils/mapRanking';

type Props = {
  countries: RankedCountry[];
  theme: string | null;
  onSelect: (countryCode: string) => void;
};

export default function CountryRanking({
  countries,
  theme,
  onSelect,
}: Props): ReactElement {
  const title =
    theme === null ? 'Most dreams shared' : `Most dreams of ${theme}`;
  return (
    <View>
      <Text role="heading" variant="heading">
        {countries.length > 0 ? title : 'A quiet week so far'}
      </Text>
      {countries.map(({code, name, count}, index) => (
        <Touchable
          key={code}
          aria-label={`${name}, ${formatCount(count, 'dream')}`}
          className="min-h-11 flex-row items-center gap-2 border-b border-outlineVariant py-2"
          onPress={() => onSelect(code)}
        >
          <Text
            variant="small"
            weight="bold"
            color="primary"
            className="min-w-5"
          >
            {index + 1}
          </Text>
          <Text className="flex-1">{name}</Text>
          <Text variant="small" color="onSurfaceVariant">
            {formatCount(count, 'dream')}
          </Text>
          <Icon name="chevron-forward" size={16} color="onSurfaceVariant" />
        </Touchable>
      ))}
      <Text variant="small" color="onSurfaceVariant" className="py-3">
        For privacy, a country appears once it has {MIN_COUNTRY_DREAM_COUNT}{' '}
        public dreams from the last {MAP_WINDOW_DAYS} days. Updated every hour.
      </Text>
      <Text variant="caption" color="onSurfaceVariant">
        {worldMap.credit}
      </Text>
    </View>
  );
}
