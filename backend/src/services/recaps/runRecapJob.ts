import {ACTIVE_JOB_STATUSES} from '@moonwake/contracts/jobStatus';
import {JOB_ERRORS} from '@moonwake/contracts/generationJobs';
import {differenceInHours} from 'date-fns/differenceInHours';
import {and, eq, exists, inArray, isNull} from 'drizzle-orm';

import {requireCapability} from '../../apiError';
import type {QueryExecutor} from '../../db/database';
import {enqueueJob} from '../../db/jobQueue';
import {mediaItems, type MediaItemRow} from '../../db/tables/generation';
import {users} from '../../db/tables/users';
import type {Dependencies} from '../../dependencies';
import {storeVideoFiles} from '../media/mediaFiles';
import {enqueuePush} from '../push/pushDelivery';
import {withUserLock} from '../users/userLock';
import {createRecapScenes} from './recapScenes';

/** The queue's own retries continue for about four days, so this limit comes first. */
const RETRY_PERIOD_HOURS = 48;

/** Returns undefined if the recap has finished, or if it or its owner was deleted. */
async function updateActiveRecap(
  executor: QueryExecutor,
  mediaId: string,
  values: Partial<MediaItemRow>,
): Promise<MediaItemRow | undefined> {
  const owner = executor
    .select()
    .from(users)
    .where(and(eq(users.id, mediaItems.userId), isNull(users.deletedAt)));
  const [item] = await executor
    .update(mediaItems)
    .set(values)
    .where(
      and(
        eq(mediaItems.id, mediaId),
        inArray(mediaItems.status, ACTIVE_JOB_STATUSES),
        exists(owner),
      ),
    )
    .returning();
  return item;
}

async function renderAndStoreRecap(
  dependencies: Dependencies,
  {id, userId}: MediaItemRow,
  month: string,
): Promise<void> {
  const {database, fileStorage, recapRenderer} = dependencies;
  const {renderRecap} = requireCapability(recapRenderer, 'recap');
  const scenes = await createRecapScenes(dependencies, userId, month);
  if (scenes.length === 0) {
    await updateActiveRecap(database, id, {
      status: 'failed',
      error: JOB_ERRORS.safetyRefused,
    });
    return;
  }
  const files = await storeVideoFiles(fileStorage, await renderRecap(scenes));
  await withUserLock(database, userId, async transaction => {
    if (await updateActiveRecap(transaction, id, {...files, status: 'ready'})) {
      await enqueuePush(transaction, userId, {
        type: 'recap_ready',
        recapId: id,
      });
    } else {
      await enqueueJob(transaction, 'delete-files', {
        storageKeys: [files.storageKey, files.thumbnailKey],
      });
    }
  });
}

/** Idempotent. It rethrows an error, so that the queue retries it with backoff. */
export async function runRecapJob(
  dependencies: Dependencies,
  {mediaId}: {mediaId: string},
): Promise<void> {
  const {database} = dependencies;
  const item = await updateActiveRecap(database, mediaId, {status: 'running'});
  if (!item?.month) {
    return;
  }
  try {
    await renderAndStoreRecap(dependencies, item, item.month);
  } catch (error) {
    const canRetry =
      differenceInHours(dependencies.getCurrentTime(), item.createdAt) <
      RETRY_PERIOD_HOURS;
    await updateActiveRecap(
      database,
      mediaId,
      canRetry
        ? {status: 'queued'}
        : {status: 'failed', error: JOB_ERRORS.generationFailed},
    );
    throw error;
  }
}
