import {and, eq, exists, isNull} from 'drizzle-orm';

import {enqueueJob} from '../../db/jobQueue';
import {mediaItems, type MediaItemRow} from '../../db/tables/generation';
import {users} from '../../db/tables/users';
import type {Dependencies} from '../../dependencies';
import {applyDreamChange} from '../dreams/dreamChanges';
import {matchActiveJobs} from '../generation/activeJobs';
import {superviseJob} from '../generation/superviseJob';
import {withUserLock} from '../users/userLock';
import {generateMedia, type GeneratedMedia} from './generateMedia';
import {storeImageFiles, storeVideoFiles} from './mediaFiles';

/** Resolves to false if `item` has finished, or if it or its owner was deleted. */
function updateActiveItem(
  {database}: Dependencies,
  {id, userId, dreamId}: MediaItemRow,
  values: Partial<MediaItemRow>,
): Promise<boolean> {
  return withUserLock(database, userId, async transaction => {
    const hasOwner = exists(
      transaction
        .select()
        .from(users)
        .where(and(eq(users.id, userId), isNull(users.deletedAt))),
    );
    const {rowCount} = await transaction
      .update(mediaItems)
      .set(values)
      .where(matchActiveJobs(mediaItems, and(eq(mediaItems.id, id), hasOwner)));
    const isUpdated = rowCount === 1;
    if (isUpdated && dreamId) {
      await applyDreamChange(transaction, {id: dreamId, userId});
    }
    return isUpdated;
  });
}

async function storeMedia(
  dependencies: Dependencies,
  item: MediaItemRow,
  media: GeneratedMedia,
): Promise<void> {
  const {database, fileStorage} = dependencies;
  const files =
    'image' in media
      ? await storeImageFiles(fileStorage, media.image)
      : await storeVideoFiles(fileStorage, media);
  const isStored = await updateActiveItem(dependencies, item, {
    ...files,
    status: 'ready',
    prompt: null,
  });
  if (!isStored) {
    await enqueueJob(database, 'delete-files', {
      storageKeys: [files.storageKey, files.thumbnailKey],
    });
  }
}

/** Idempotent: if the job runs twice, the first stored result is final. */
export async function runMediaJob(
  dependencies: Dependencies,
  {mediaId}: {mediaId: string},
): Promise<void> {
  const [item] = await dependencies.database
    .select()
    .from(mediaItems)
    .where(eq(mediaItems.id, mediaId));
  if (
    !item ||
    !(await updateActiveItem(dependencies, item, {status: 'running'}))
  ) {
    return;
  }
  await superviseJob(dependencies, mediaItems, item, {
    generateResult: signal => generateMedia(dependencies, item, signal),
    storeResult: media => storeMedia(dependencies, item, media),
  });
}
