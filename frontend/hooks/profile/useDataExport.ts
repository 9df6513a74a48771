import {useMutation, type UseMutationResult} from '@tanstack/react-query';

import {fetchAccountExport} from '@/services/accountApi';
import {listUnsyncedDreams} from '@/sync/record/unsyncedDreams';
import {formatIsoDate} from '@/utils/dates';

import {useAccount} from '../useAccount';
import {useRuntime} from '../useRuntime';

export function useDataExport(): UseMutationResult<void, Error, void> {
  const {fileSharing} = useRuntime().adapters;
  const {client, journal} = useAccount();

  return useMutation({
    async mutationFn() {
      // Read first, so that a dream which syncs during the request is not missed.
      await journal.loadRecords();
      const unsyncedDreams = listUnsyncedDreams(journal.index.getAllRecords());
      const accountExport = await fetchAccountExport(client);
      await fileSharing.shareFile({
        name: `moonwake-${formatIsoDate(new Date())}.json`,
        mimeType: 'application/json',
        content: JSON.stringify({...accountExport, unsyncedDreams}, null, 2),
      });
    },
  });
}
