import type {MediaItem} from '@moonwake/contracts/media';

export type ReadyMediaItem = MediaItem & {storageKey: string};

export function isReadyItem(item: MediaItem): item is ReadyMediaItem {
  return item.status === 'ready' && item.storageKey !== null;
}

export function isVideoItem({kind}: MediaItem): boolean {
  return kind === 'video' || kind === 'recap';
}
