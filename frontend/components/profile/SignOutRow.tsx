import {useState, type ReactElement} from 'react';

import Dialog from '@/components/common/Dialog';
import ListRow from '@/components/common/ListRow';
import {useListedRecords} from '@/hooks/journal/useRecords';
import {useAccount, useUser} from '@/hooks/useAccount';
import {useRuntime} from '@/hooks/useRuntime';
import {hasUnsyncedData} from '@/sync/record/record';
import {countPendingDeletions} from '@/sync/record/syncStatus';
import {formatCount} from '@/utils/formatCount';

function getSignOutMessage(unsyncedCount: number, email: string): string {
  if (unsyncedCount === 0) {
    return `Your journal is safe in your account. Sign in as ${email} to see it again.`;
  }
  const [verb, outcome] =
    unsyncedCount === 1 ? ['hasn’t', 'It stays'] : ['haven’t', 'They stay'];
  return `${formatCount(unsyncedCount, 'dream')} ${verb} synced yet. ${outcome} on this phone until you sign in as ${email} again.`;
}

export default function SignOutRow(): ReactElement {
  const {sessionStore} = useRuntime();
  const {email} = useUser();
  const deletionCount = countPendingDeletions(
    useAccount().journal.index.getAllRecords(),
  );
  const unsyncedCount =
    useListedRecords().filter(hasUnsyncedData).length + deletionCount;
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  return (
    <>
      <ListRow
        label="Sign out"
        color="onSurfaceVariant"
        isLast
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && (
        <Dialog
          title="Sign out?"
          message={
            getSignOutMessage(unsyncedCount, email) +
            (deletionCount > 0
              ? ' Until then, a shared dream that you deleted stays visible.'
              : '')
          }
          confirmLabel={unsyncedCount > 0 ? 'Sign out anyway' : 'Yes, sign out'}
          onConfirm={() => void sessionStore.getState().signOut()}
          onDismiss={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}
