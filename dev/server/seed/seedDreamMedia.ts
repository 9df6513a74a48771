import type {DreamRow} from '@moonwake/backend/db/tables/dreams';
import {mediaItems} from '@moonwake/backend/db/tables/generation';
import type {Dependencies} from '@moonwake/backend/dependencies';
import {applyDreamChange} from '@moonwake/backend/services/dreams/dreamChanges';
import {
  storeImageFiles,
  storeVideoFiles,
} from '@moonwake/backend/services/media/mediaFiles';
import {withUserLock} from '@moonwake/backend/services/users/userLock';
import type {ImageStyle} from '@moonwake/contracts/media';

import {
  drawPlaceholderImage,
  loadPlaceholderVideo,
} from '../fakes/placeholderMedia';

/** Gives `dream` a ready placeholder image or video. It charges no quota. */
export async function seedDreamMedia(
  {database, fileStorage}: Dependencies,
  dream: Pick<DreamRow, 'id' | 'userId' | 'body'>,
  kind: 'image' | 'video',
  style: ImageStyle = 'fairytale',
): Promise<void> {
  const fileColumns =
    kind === 'video'
      ? await storeVideoFiles(fileStorage, await loadPlaceholderVideo())
      : await storeImageFiles(
          fileStorage,
          await drawPlaceholderImage(dream.body, style),
        );
  await withUserLock(database, dream.userId, async transaction => {
    await transaction.insert(mediaItems).values({
      ...fileColumns,
      userId: dream.userId,
      dreamId: dream.id,
      kind,
      style,
      status: 'ready',
    });
    await applyDreamChange(transaction, dream);
  });
}
