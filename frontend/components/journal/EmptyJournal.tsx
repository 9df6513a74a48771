import type {ReactElement} from 'react';

import Button from '@/components/common/Button';
import EmptyState from '@/components/common/EmptyState';
import SkeletonCards from '@/components/common/SkeletonCards';
import {useNewDream} from '@/hooks/journal/useNewDream';
import {useLoadState} from '@/hooks/journal/useRecords';

export default function EmptyJournal(): ReactElement | null {
  const {status, firstPullStatus} = useLoadState();
  const {openNewDream} = useNewDream();
  const newDreamButton = (
    <Button label="New dream" icon="mic" onPress={openNewDream} />
  );

  if (status === 'failed') {
    return null;
  }
  if (status === 'loading' || firstPullStatus === 'pending') {
    return <SkeletonCards />;
  }
  if (firstPullStatus === 'failed') {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        title="Nothing on this phone yet"
        message="Dreams in your account will appear once Moonwake can connect. You can log a new one now."
      >
        {newDreamButton}
      </EmptyState>
    );
  }
  return (
    <EmptyState
      title="Log your first dream"
      message="Dreams fade within minutes of waking. Say yours out loud and we’ll write it down."
    >
      {newDreamButton}
    </EmptyState>
  );
}
