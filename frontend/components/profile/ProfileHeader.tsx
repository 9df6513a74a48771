import {COUNTRY_NAMES} from '@moonwake/contracts/countries';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import Text from '@/components/common/Text';
import {useListedRecords} from '@/hooks/journal/useRecords';
import {useUser} from '@/hooks/useAccount';
import {hasSavedDream} from '@/sync/record/record';
import {formatCount} from '@/utils/formatCount';

const MAX_HEADLINE_LENGTH = 11;

export default function ProfileHeader(): ReactElement {
  const {displayName, country} = useUser();
  const dreamCount = useListedRecords().filter(hasSavedDream).length;
  const variant =
    (displayName?.length ?? 0) > MAX_HEADLINE_LENGTH ? 'title' : 'headline';
  return (
    <View className="pb-2 pt-6">
      <Text role="heading" variant={variant}>
        {displayName}
        <Text variant={variant} color="primary">
          .
        </Text>
      </Text>
      <Text color="onSurfaceVariant">
        {COUNTRY_NAMES.get(country ?? '')} · {formatCount(dreamCount, 'dream')}
      </Text>
    </View>
  );
}
