import {JOB_ERRORS} from '@moonwake/contracts/generationJobs';
import {eq, type SQL} from 'drizzle-orm';

import type {Transaction} from '../../db/database';
import {enqueueJob} from '../../db/jobQueue';
import {mediaItems} from '../../db/tables/generation';
import type {Dependencies} from '../../dependencies';
import {applyDreamChange} from '../dreams/dreamChanges';
import {failMediaJobs} from '../generation/failJobs';
import {withUserLock} from '../users/userLock';
import {createMediaNotFoundError, findOwnMediaItem} from './mediaItems';

export async function deleteFiles(
  {fileStorage}: Dependencies,
  {storageKeys}: {storageKeys: string[]},
): Promise<void> {
  for (const storageKey of storageKeys) {
    await fileStorage.deleteFile(storageKey);
  }
}

/**
 * Deletes the matching items, refunds the unfinished ones and enqueues the
 * deletion of their files. `transaction` must hold their owner's lock.
 */
export async function deleteMediaRows(
  transaction: Transaction,
  condition: SQL,
): Promise<void> {
  await failMediaJobs(transaction, condition, JOB_ERRORS.generationFailed);
  const items = await transaction
    .delete(mediaItems)
    .where(condition)
    .returning();
  const storageKeys = items
    .flatMap(item => [item.storageKey, item.thumbnailKey])
    .filter(key => key !== null);
  if (storageKeys.length > 0) {
    await enqueueJob(transaction, 'delete-files', {storageKeys});
  }
}

/** Deletes an item of one of the user's dreams. A recap has no dream and is not found. */
export function deleteMediaItem(
  {database}: Dependencies,
  userId: string,
  mediaId: string,
): Promise<void> {
  return withUserLock(database, userId, async transaction => {
    const item = await findOwnMediaItem(transaction, userId, mediaId);
    if (!item?.dreamId) {
      throw createMediaNotFoundError(mediaId);
    }
    await deleteMediaRows(transaction, eq(mediaItems.id, mediaId));
    await applyDreamChange(transaction, {id: item.dreamId, userId});
  });
}
