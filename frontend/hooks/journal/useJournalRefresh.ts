import {useState} from 'react';

import {useAccount} from '../useAccount';

export function useJournalRefresh(): {
  isRefreshing: boolean;
  refreshJournal: () => void;
} {
  const {journal} = useAccount();
  const [isRefreshing, setIsRefreshing] = useState(false);
  return {
    isRefreshing,
    refreshJournal() {
      setIsRefreshing(true);
      // The spinner follows the pull only, because an upload can take minutes.
      void journal.syncAllRecords();
      void journal.pullRecords().then(() => setIsRefreshing(false));
    },
  };
}
