import type {Friendship} from '@moonwake/contracts/friends';
import type {ReactElement} from 'react';

import EmptyState from '@/components/common/EmptyState';
import RemoteList from '@/components/common/RemoteList';
import Text from '@/components/common/Text';
import PushPermissionPrompt from '@/components/push/PushPermissionPrompt';
import {
  isReceivedRequest,
  useFriendships,
} from '@/hooks/friends/useRelationships';

import FriendControls from './FriendControls';
import UserCard from './UserCard';

/** A string is a section title. */
type Row = Friendship | string;

function createSection(title: string, friendships: Friendship[]): Row[] {
  return friendships.length > 0 ? [title, ...friendships] : [];
}

function createRows(friendships: Friendship[]): Row[] {
  const requests = friendships.filter(({status}) => status === 'pending');
  return [
    ...createSection('Requests for you', requests.filter(isReceivedRequest)),
    ...createSection(
      'Your friends',
      friendships.filter(({status}) => status === 'accepted'),
    ),
    ...createSection(
      'Requests you sent',
      requests.filter(request => !isReceivedRequest(request)),
    ),
  ];
}

export default function FriendList(): ReactElement {
  const {data: friendships, error, refetch} = useFriendships();
  return (
    <RemoteList
      items={friendships && createRows(friendships)}
      error={error}
      emptyContent={
        <EmptyState
          icon="people-outline"
          title="No friends yet"
          message="Search for someone by their display name and send a request."
        />
      }
      keyExtractor={row => (typeof row === 'string' ? row : row.id)}
      getItemType={row => typeof row}
      onRefresh={refetch}
      ListFooterComponent={
        <PushPermissionPrompt message="We can tell you when someone sends you a friend request." />
      }
      renderItem={({item}) =>
        typeof item === 'string' ? (
          <Text role="heading" variant="heading" className="px-1 py-2">
            {item}
          </Text>
        ) : (
          <UserCard user={item.otherUser}>
            <FriendControls user={item.otherUser} friendship={item} />
          </UserCard>
        )
      }
    />
  );
}
