import {router} from 'expo-router';
import type {ReactElement} from 'react';

import ListRow from '@/components/common/ListRow';
import {TIER_NAMES} from '@/constants/plans';
import {useUser} from '@/hooks/useAccount';

export default function RecapsRow(): ReactElement {
  const {tier} = useUser();
  return (
    <ListRow
      label="Recaps"
      value={tier === 'ultra' ? undefined : TIER_NAMES.ultra}
      onPress={() => router.navigate('/recaps')}
    />
  );
}
