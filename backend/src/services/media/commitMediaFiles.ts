import {randomUUID} from 'node:crypto';

import type {Transaction} from '../../db/database';
import {cancelJob, enqueueJob} from '../../db/jobQueue';
import type {Dependencies} from '../../dependencies';
import {withUserLock} from '../users/userLock';
import type {GeneratedMedia} from './generateMedia';
import {
  getThumbnailKey,
  storeImageFiles,
  storeVideoFiles,
  type MediaFileColumns,
} from './mediaFiles';

/** Far longer than storing a file can take. */
const CLEANUP_DELAY_SECONDS = 3600;

/**
 * Stores `media` and calls `attachFiles` under the user's lock. The files are
 * deleted unless that commits with true, even if this process is killed.
 */
export async function commitMediaFiles(
  {database, fileStorage}: Dependencies,
  userId: string,
  media: GeneratedMedia,
  attachFiles: (
    transaction: Transaction,
    files: MediaFileColumns,
  ) => Promise<boolean>,
): Promise<void> {
  const storageKey = randomUUID();
  const cleanup = {storageKeys: [storageKey, getThumbnailKey(storageKey)]};
  await enqueueJob(database, 'delete-files', cleanup, {
    jobKey: storageKey,
    delaySeconds: CLEANUP_DELAY_SECONDS,
  });

  const files =
    'image' in media
      ? await storeImageFiles(fileStorage, media.image, storageKey)
      : await storeVideoFiles(fileStorage, media, storageKey);
  await withUserLock(database, userId, async transaction => {
    await cancelJob(transaction, storageKey);
    if (!(await attachFiles(transaction, files))) {
      await enqueueJob(transaction, 'delete-files', cleanup);
    }
  });
}
