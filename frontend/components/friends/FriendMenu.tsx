import type {Friendship, PublicUser} from '@moonwake/contracts/friends';
import {useState, type ReactElement} from 'react';
import {Keyboard, View} from 'react-native';

import Dialog from '@/components/common/Dialog';
import IconButton from '@/components/common/IconButton';
import ListRow from '@/components/common/ListRow';
import Sheet from '@/components/common/Sheet';
import {
  isReceivedRequest,
  RELATIONSHIPS_QUERY_KEY,
} from '@/hooks/friends/useRelationships';
import {useAccessChange} from '@/hooks/sharing/useAccessChange';
import {deleteFriendship} from '@/services/friendApi';
import {formatDisplayName} from '@/utils/formatPost';

import BlockDialog from './BlockDialog';

type Props = {user: PublicUser; friendship?: Friendship};

export default function FriendMenu({user, friendship}: Props): ReactElement {
  const [overlay, setOverlay] = useState<'menu' | 'remove' | 'block' | null>(
    null,
  );
  const deletion = useAccessChange(RELATIONSHIPS_QUERY_KEY);
  const name = formatDisplayName(user);
  const closeOverlay = (): void => setOverlay(null);

  function handleOpen(): void {
    Keyboard.dismiss();
    setOverlay('menu');
  }

  function handleDelete(friendshipId: string): void {
    closeOverlay();
    deletion.mutate(client => deleteFriendship(client, friendshipId));
  }

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={`Options for ${name}`}
        size={20}
        isDisabled={deletion.isPending}
        onPress={handleOpen}
      />
      {overlay === 'menu' && (
        <Sheet title={name} onDismiss={closeOverlay}>
          <View>
            {friendship?.status === 'accepted' && (
              <ListRow
                label="Remove friend"
                icon="person-remove-outline"
                onPress={() => setOverlay('remove')}
              />
            )}
            {friendship?.status === 'pending' && (
              <ListRow
                label={
                  isReceivedRequest(friendship)
                    ? 'Decline request'
                    : 'Cancel request'
                }
                icon="close-circle-outline"
                onPress={() => handleDelete(friendship.id)}
              />
            )}
            <ListRow
              label="Block"
              icon="ban-outline"
              color="error"
              isLast
              onPress={() => setOverlay('block')}
            />
          </View>
        </Sheet>
      )}
      {overlay === 'remove' && friendship && (
        <Dialog
          title={`Remove ${name}?`}
          message="You’ll stop seeing the dreams that each of you shares with friends."
          confirmLabel="Yes, remove"
          isDestructive
          onConfirm={() => handleDelete(friendship.id)}
          onDismiss={closeOverlay}
        />
      )}
      {overlay === 'block' && (
        <BlockDialog
          user={user}
          onBlocked={closeOverlay}
          onDismiss={closeOverlay}
        />
      )}
    </>
  );
}
