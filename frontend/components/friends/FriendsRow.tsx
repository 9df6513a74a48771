import {router} from 'expo-router';
import type {ReactElement} from 'react';

import ListRow from '@/components/common/ListRow';
import {useReceivedRequestCount} from '@/hooks/friends/useRelationships';
import {formatCount} from '@/utils/formatCount';

export default function FriendsRow(): ReactElement {
  const requestCount = useReceivedRequestCount();
  return (
    <ListRow
      label="Friends"
      value={
        requestCount > 0 ? formatCount(requestCount, 'request') : undefined
      }
      onPress={() => router.navigate('/friends')}
    />
  );
}
