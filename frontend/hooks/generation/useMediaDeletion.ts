import type {MediaItem} from '@moonwake/contracts/media';

import {deleteMediaItem} from '@/services/mediaApi';
import {ignoreError} from '@/utils/ignoreError';

import {useAccount} from '../useAccount';
import {useRuntime} from '../useRuntime';

export function useMediaDeletion(): (item: MediaItem) => Promise<void> {
  const {client, journal} = useAccount();
  const {clearFileCaches} = useRuntime().adapters;
  return async ({id, storageKey}) => {
    await deleteMediaItem(client, id);
    if (storageKey) {
      await clearFileCaches().catch(ignoreError);
    }
    await journal.pullRecords();
  };
}
