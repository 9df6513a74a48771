import type {ReactElement} from 'react';
import {View} from 'react-native';

import EmptyState from '@/components/common/EmptyState';
import NavigationBar from '@/components/common/NavigationBar';
import PageTitle from '@/components/common/PageTitle';
import RemoteList from '@/components/common/RemoteList';
import Screen from '@/components/common/Screen';
import RelationshipButton from '@/components/friends/RelationshipButton';
import UserCard from '@/components/friends/UserCard';
import {useBlockedUsers} from '@/hooks/friends/useRelationships';
import {unblockUser} from '@/services/blockApi';

export default function BlockedUsersRoute(): ReactElement {
  const {data: users, error, refetch} = useBlockedUsers();
  return (
    <Screen>
      <NavigationBar />
      <View className="px-5">
        <PageTitle
          title="Blocked people"
          description="You can’t see each other’s dreams or send each other requests."
        />
      </View>
      <RemoteList
        items={users}
        error={error}
        emptyContent={
          <EmptyState
            icon="ban-outline"
            title="Nobody is blocked"
            message="You can block someone from one of their dreams, or from Friends."
          />
        }
        keyExtractor={({id}) => id}
        onRefresh={refetch}
        renderItem={({item: user}) => (
          <UserCard user={user}>
            <RelationshipButton
              label="Unblock"
              user={user}
              sendRequest={client => unblockUser(client, user.id)}
            />
          </UserCard>
        )}
      />
    </Screen>
  );
}
