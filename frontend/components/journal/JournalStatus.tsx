import type {ReactElement} from 'react';
import {View} from 'react-native';

import Notice from '@/components/common/Notice';
import StatusLine from '@/components/common/StatusLine';
import {useLoadState} from '@/hooks/journal/useRecords';
import {useAccount, useIsOffline} from '@/hooks/useAccount';
import {
  countPendingDeletions,
  isSyncInProgress,
} from '@/sync/record/syncStatus';
import type {DreamRecord} from '@/sync/record/types';
import {formatCount} from '@/utils/formatCount';

function getOfflineMessage(pendingCount: number): string {
  return pendingCount > 0
    ? `Offline · ${formatCount(pendingCount, 'dream')} will sync when you’re back`
    : 'Offline · you can still log dreams';
}

type Props = {records: DreamRecord[]};

export default function JournalStatus({records}: Props): ReactElement {
  const {journal} = useAccount();
  const isOffline = useIsOffline();
  const {status, unreadableIds} = useLoadState();
  return (
    <View>
      {status === 'failed' && (
        <View className="pb-2.5">
          <Notice
            title="Couldn’t read your journal"
            message="Your dreams are still on this phone, and you can keep logging new ones."
            actions={[
              {
                label: 'Try again',
                onPress: () => void journal.syncAllRecords(),
              },
            ]}
          />
        </View>
      )}
      {unreadableIds.length > 0 && (
        <View className="pb-2.5">
          <Notice
            title={`${formatCount(unreadableIds.length, 'dream')} can’t be opened`}
            message="Nothing was deleted. Updating Moonwake may help."
          />
        </View>
      )}
      {isOffline && (
        <View className="pb-2.5">
          <StatusLine
            icon="cloud-offline-outline"
            message={getOfflineMessage(
              records.filter(isSyncInProgress).length +
                countPendingDeletions(journal.index.getAllRecords()),
            )}
          />
        </View>
      )}
    </View>
  );
}
