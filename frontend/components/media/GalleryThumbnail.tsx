import type {JobStatus} from '@moonwake/contracts/jobStatus';
import type {MediaItem} from '@moonwake/contracts/media';
import type {ReactElement} from 'react';

import Touchable from '@/components/common/Touchable';
import {describeMediaItem} from '@/utils/mediaItems';

import MediaThumbnail from './MediaThumbnail';

const THUMBNAIL_SIZE = 48;
const STATUS_LABELS: Record<JobStatus, string> = {
  queued: 'waiting',
  running: 'in progress',
  ready: 'ready',
  failed: 'failed',
};

type Props = {item: MediaItem; isSelected: boolean; onPress: () => void};

export default function GalleryThumbnail({
  item,
  isSelected,
  onPress,
}: Props): ReactElement {
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={`${describeMediaItem(item)}, ${STATUS_LABELS[item.status]}`}
      className={`rounded-card border-2 p-0.5 ${isSelected ? 'border-primary' : 'border-background'}`}
      onPress={onPress}
    >
      <MediaThumbnail item={item} size={THUMBNAIL_SIZE} />
    </Touchable>
  );
}
