import type {Post} from '@moonwake/contracts/posts';
import type {ReactElement} from 'react';

import Dialog from '@/components/common/Dialog';
import {useBlockUser} from '@/hooks/friends/useBlockUser';
import {formatDisplayName} from '@/utils/formatPost';

type Props = {
  user: Post['author'];
  onBlocked: () => void;
  onDismiss: () => void;
};

export default function BlockDialog({
  user,
  onBlocked,
  onDismiss,
}: Props): ReactElement {
  const block = useBlockUser(user);
  return (
    <Dialog
      title={`Block ${formatDisplayName(user)}?`}
      message="You won’t see each other’s dreams, and any friendship ends. They won’t be told. You can unblock them from Friends."
      confirmLabel="Yes, block"
      isDestructive
      isBusy={block.isPending}
      onConfirm={() => block.mutate(undefined, {onSuccess: onBlocked})}
      onDismiss={onDismiss}
    />
  );
}
