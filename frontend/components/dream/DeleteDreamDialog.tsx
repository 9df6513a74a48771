import type {ReactElement} from 'react';

import Dialog from '@/components/common/Dialog';
import {useAccount} from '@/hooks/useAccount';
import {useRuntime} from '@/hooks/useRuntime';
import {useSnackbar} from '@/hooks/useSnackbar';
import {getDisplayedVisibility} from '@/sync/visibilityChanges';
import {ignoreError} from '@/utils/ignoreError';

type Props = {dreamId: string; onConfirm?: () => void; onDismiss: () => void};

export default function DeleteDreamDialog({
  dreamId,
  onConfirm,
  onDismiss,
}: Props): ReactElement {
  const {journal} = useAccount();
  const {showSnackbar, showStorageError} = useSnackbar();

  const {clearFileCaches} = useRuntime().adapters;
  const record = journal.index.getRecord(dreamId);

  async function deleteDream(): Promise<void> {
    await journal.deleteDream(dreamId);
    if (record.snapshot?.media.length) {
      clearFileCaches().catch(ignoreError);
    }
    if (getDisplayedVisibility(record) !== 'private') {
      await journal.syncRecord(dreamId);
      if (journal.index.getRecord(dreamId).changes?.isDeletion) {
        return showSnackbar(
          'Deleted here. Others can see it until you’re back online.',
        );
      }
    }
    showSnackbar('Dream deleted');
  }

  function handleConfirm(): void {
    onDismiss();
    onConfirm?.();
    deleteDream().catch(showStorageError);
  }

  return (
    <Dialog
      title="Delete this dream?"
      message="It will be removed from all your devices. This can’t be undone."
      confirmLabel="Delete dream"
      isDestructive
      onConfirm={handleConfirm}
      onDismiss={onDismiss}
    />
  );
}
