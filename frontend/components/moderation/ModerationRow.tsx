import {router} from 'expo-router';
import type {ReactElement} from 'react';

import ListRow from '@/components/common/ListRow';
import {useUser} from '@/hooks/useAccount';

export default function ModerationRow(): ReactElement | null {
  return useUser().isModerator ? (
    <ListRow
      label="Moderation"
      onPress={() => router.navigate('/moderation')}
    />
  ) : null;
}
