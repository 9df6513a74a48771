import type {MediaItem} from '@moonwake/contracts/media';

import {deleteMediaItem} from '@/services/mediaApi';

import {useAccount} from '../useAccount';

export function useMediaDeletion(): (item: MediaItem) => Promise<void> {
  const {client, journal} = useAccount();
  return async ({id}) => {
    await deleteMediaItem(client, id);
    await journal.pullRecords();
  };
}
