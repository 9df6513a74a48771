import type {MediaItem} from '@moonwake/contracts/media';
import {useMutation} from '@tanstack/react-query';
import type {ReactElement} from 'react';

import Dialog from '@/components/common/Dialog';
import Text from '@/components/common/Text';
import {getErrorMessage} from '@/utils/errorMessages';
import {isVideoItem} from '@/utils/mediaItems';

type Props = {
  item: MediaItem;
  onConfirm: () => Promise<void>;
  onDismiss: () => void;
};

export default function DeleteMediaDialog({
  item,
  onConfirm,
  onDismiss,
}: Props): ReactElement {
  const deletion = useMutation({mutationFn: onConfirm});
  const noun = isVideoItem(item) ? 'video' : 'image';
  return (
    <Dialog
      title={`Delete this ${noun}?`}
      message="This can’t be undone, and it won’t be returned to your allowance."
      confirmLabel={`Delete ${noun}`}
      isDestructive
      isBusy={deletion.isPending}
      onConfirm={() => deletion.mutate()}
      onDismiss={onDismiss}
    >
      {deletion.isError && (
        <Text role="alert" color="error" className="px-6 pt-3">
          {getErrorMessage(deletion.error)}
        </Text>
      )}
    </Dialog>
  );
}
