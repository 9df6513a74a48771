import {router} from 'expo-router';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import IconButton from '@/components/common/IconButton';
import {useReceivedRequestCount} from '@/hooks/friends/useRelationships';
import {formatCount} from '@/utils/formatCount';

export default function FriendsButton(): ReactElement {
  const requestCount = useReceivedRequestCount();
  return (
    <View>
      <IconButton
        icon="people-outline"
        label={
          requestCount > 0
            ? `Friends, ${formatCount(requestCount, 'request')}`
            : 'Friends'
        }
        onPress={() => router.navigate('/friends')}
      />
      {requestCount > 0 && (
        <View className="pointer-events-none absolute right-1 top-1.5 h-2.5 w-2.5 rounded-full bg-primary" />
      )}
    </View>
  );
}
