import {useState, type ReactElement} from 'react';

import Dialog from '@/components/common/Dialog';
import IconButton from '@/components/common/IconButton';

type Props = {isNewDream: boolean; onDiscard: () => void};

export default function DiscardDraftButton({
  isNewDream,
  onDiscard,
}: Props): ReactElement {
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  function handleConfirm(): void {
    setIsDialogOpen(false);
    onDiscard();
  }

  return (
    <>
      <IconButton
        icon={isNewDream ? 'trash-outline' : 'arrow-undo-outline'}
        label={isNewDream ? 'Discard draft' : 'Discard changes'}
        size={21}
        color="onSurfaceVariant"
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && (
        <Dialog
          title={isNewDream ? 'Discard this draft?' : 'Discard your changes?'}
          message={
            isNewDream
              ? 'Its text and recordings will be deleted.'
              : 'The dream goes back to how you last saved it.'
          }
          confirmLabel="Discard"
          dismissLabel="Keep editing"
          isDestructive
          onConfirm={handleConfirm}
          onDismiss={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}
