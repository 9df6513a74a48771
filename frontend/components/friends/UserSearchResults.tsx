import type {Friendship} from '@moonwake/contracts/friends';
import type {ReactElement} from 'react';

import EmptyState from '@/components/common/EmptyState';
import RemoteList from '@/components/common/RemoteList';
import {
  isReceivedRequest,
  useFriendships,
} from '@/hooks/friends/useRelationships';
import {useUserSearch} from '@/hooks/friends/useUserSearch';

import FriendControls from './FriendControls';
import UserCard from './UserCard';

type Props = {query: string};

function describeFriendship(friendship: Friendship): string {
  if (friendship.status === 'accepted') {
    return 'Your friend';
  }
  return isReceivedRequest(friendship) ? 'Asked you' : 'Request sent';
}

export default function UserSearchResults({query}: Props): ReactElement {
  const {data: users, error, refetch} = useUserSearch(query);
  const {data: friendships} = useFriendships();
  return (
    <RemoteList
      items={users}
      error={error}
      emptyContent={
        <EmptyState
          icon="search-outline"
          title="Nobody by that name"
          message="Check the spelling, or ask them for their display name."
        />
      }
      keyExtractor={({id}) => id}
      onRefresh={refetch}
      renderItem={({item: user}) => {
        const friendship = friendships?.find(
          ({otherUser}) => otherUser.id === user.id,
        );
        return (
          <UserCard
            user={user}
            status={friendship && describeFriendship(friendship)}
          >
            <FriendControls user={user} friendship={friendship} />
          </UserCard>
        );
      }}
    />
  );
}
