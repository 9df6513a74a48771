import type {ReactElement} from 'react';

import Dialog from '@/components/common/Dialog';
import {useAccount} from '@/hooks/useAccount';
import {useSnackbar} from '@/hooks/useSnackbar';

type Props = {dreamId: string; onConfirm?: () => void; onDismiss: () => void};

export default function DeleteDreamDialog({
  dreamId,
  onConfirm,
  onDismiss,
}: Props): ReactElement {
  const {journal} = useAccount();
  const {showSnackbar, showStorageError} = useSnackbar();

  function handleConfirm(): void {
    onDismiss();
    onConfirm?.();
    journal
      .deleteDream(dreamId)
      .then(() => showSnackbar('Dream deleted'), showStorageError);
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
