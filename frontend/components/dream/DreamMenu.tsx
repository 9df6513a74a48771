import {useState, type ReactElement} from 'react';
import {View} from 'react-native';

import IconButton from '@/components/common/IconButton';
import ListRow from '@/components/common/ListRow';
import Sheet from '@/components/common/Sheet';
import {navigateBack, openEditor} from '@/utils/navigation';

import DeleteDreamDialog from './DeleteDreamDialog';

type Props = {dreamId: string};

export default function DreamMenu({dreamId}: Props): ReactElement {
  const [overlay, setOverlay] = useState<'menu' | 'delete' | null>(null);
  const closeOverlay = (): void => setOverlay(null);

  function handleEdit(): void {
    closeOverlay();
    openEditor(dreamId);
  }

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label="Edit or delete"
        onPress={() => setOverlay('menu')}
      />
      {overlay === 'menu' && (
        <Sheet title="This dream" onDismiss={closeOverlay}>
          <View>
            <ListRow label="Edit" icon="create-outline" onPress={handleEdit} />
            <ListRow
              label="Delete"
              icon="trash-outline"
              color="error"
              isLast
              onPress={() => setOverlay('delete')}
            />
          </View>
        </Sheet>
      )}
      {overlay === 'delete' && (
        <DeleteDreamDialog
          dreamId={dreamId}
          onConfirm={navigateBack}
          onDismiss={closeOverlay}
        />
      )}
    </>
  );
}
