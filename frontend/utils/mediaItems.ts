import type {MediaItem} from '@moonwake/contracts/media';

import {STYLE_LABELS} from '@/constants/generation';

export type ReadyMediaItem = MediaItem & {storageKey: string};

export function isReadyItem(item: MediaItem): item is ReadyMediaItem {
  return item.status === 'ready' && item.storageKey !== null;
}

export function isVideoItem({kind}: MediaItem): boolean {
  return kind === 'video' || kind === 'recap';
}

/** For example "Fairy tale image". */
export function describeMediaItem({kind, style}: MediaItem): string {
  switch (kind) {
    case 'image':
      return style ? `${STYLE_LABELS[style].label} image` : 'Image';
    case 'face_image':
      return 'Face image';
    case 'video':
      return 'Video';
    case 'recap':
      return 'Monthly recap';
  }
}
