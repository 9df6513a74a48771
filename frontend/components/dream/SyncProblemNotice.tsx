import {
  MAX_BODY_LENGTH,
  MAX_RECORDING_COUNT,
  MIN_BODY_LENGTH,
} from '@moonwake/contracts/limits';
import {useMutation} from '@tanstack/react-query';
import type {ReactElement} from 'react';

import Notice from '@/components/common/Notice';
import {useAccount} from '@/hooks/useAccount';
import {useSnackbar} from '@/hooks/useSnackbar';
import {getSyncStatus} from '@/sync/record/syncStatus';
import type {DreamRecord, Rejection} from '@/sync/record/types';
import {formatCount} from '@/utils/formatCount';
import {openEditor} from '@/utils/navigation';

function getRejectionReason(rejection: Rejection | null): string {
  if (rejection?.field === 'dreamDate') {
    return 'Its date is in the future. Check this phone’s clock, or pick another date.';
  }
  if (
    rejection?.code === 'unsupported_media_type' ||
    rejection?.code === 'payload_too_large'
  ) {
    return 'One of its recordings is damaged or too large. Delete that recording to sync the rest.';
  }
  if (rejection?.code === 'not_found') {
    return 'It is no longer in your account.';
  }
  return 'Something in its text, title or tags wasn’t accepted.';
}

type Props = {record: DreamRecord};

/** Explains why a saved dream waits for the user, and offers the fix. */
export default function SyncProblemNotice({
  record,
}: Props): ReactElement | null {
  const {journal} = useAccount();
  const {showSnackbar, showStorageError} = useSnackbar();
  const split = useMutation({
    mutationFn: () => journal.splitDream(record.id),
    onSuccess: () =>
      showSnackbar('Split in two. The second part is in your journal.'),
    onError: showStorageError,
  });
  const handleEdit = (): void => openEditor(record.id);

  switch (getSyncStatus(record)) {
    case 'text_too_short':
      return (
        <Notice
          title="This dream needs a few words"
          message={`It’s kept on this phone, and syncs once it has at least ${MIN_BODY_LENGTH} characters.`}
          actions={[{label: 'Finish it', onPress: handleEdit}]}
        />
      );
    case 'text_too_long':
      return (
        <Notice
          title="This dream is too long for one entry"
          message={`Every word is kept on this phone. To sync, an entry can have up to ${formatCount(MAX_BODY_LENGTH, 'character')}.`}
          actions={
            split.isPending
              ? []
              : [
                  {
                    label: 'Split into two dreams',
                    onPress: () => split.mutate(),
                  },
                  {label: 'Shorten it', onPress: handleEdit},
                ]
          }
        />
      );
    case 'too_many_recordings':
      return (
        <Notice
          title="This dream has too many recordings"
          message={`It syncs once it has ${MAX_RECORDING_COUNT} or fewer. Deleting a recording keeps its text.`}
          actions={[{label: 'Edit dream', onPress: handleEdit}]}
        />
      );
    case 'rejected':
      return (
        <Notice
          title="This dream couldn’t sync"
          message={`${getRejectionReason(record.rejection)} It’s kept on this phone.`}
          actions={[
            {label: 'Edit dream', onPress: handleEdit},
            {
              label: 'Try again',
              onPress: () =>
                void journal.retryRecord(record.id).catch(showStorageError),
            },
          ]}
        />
      );
    default:
      return null;
  }
}
