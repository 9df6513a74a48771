import type {Friendship, PublicUser} from '@moonwake/contracts/friends';
import {Fragment, type ReactElement} from 'react';

import {isReceivedRequest} from '@/hooks/friends/useRelationships';
import {acceptFriendship, requestFriendship} from '@/services/friendApi';

import FriendMenu from './FriendMenu';
import RelationshipButton from './RelationshipButton';

type Props = {user: PublicUser; friendship?: Friendship};

export default function FriendControls({
  user,
  friendship,
}: Props): ReactElement {
  return (
    // The key closes an open menu when the list recycles the row for another user.
    <Fragment key={user.id}>
      {!friendship && (
        <RelationshipButton
          label="Add"
          user={user}
          sendRequest={client => requestFriendship(client, user.id)}
        />
      )}
      {friendship && isReceivedRequest(friendship) && (
        <RelationshipButton
          label="Accept"
          user={user}
          sendRequest={client => acceptFriendship(client, friendship.id)}
        />
      )}
      <FriendMenu user={user} friendship={friendship} />
    </Fragment>
  );
}
