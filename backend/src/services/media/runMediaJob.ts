import {and, eq} from 'drizzle-orm';

import type {Transaction} from '../../db/database';
import {mediaItems, type MediaItemRow} from '../../db/tables/generation';
import type {Dependencies} from '../../dependencies';
import {applyDreamChange} from '../dreams/dreamChanges';
import {matchActiveJobs} from '../generation/activeJobs';
import {superviseJob} from '../generation/superviseJob';
import {withUserLock} from '../users/userLock';
import {commitMediaFiles} from './commitMediaFiles';
import {generateMedia} from './generateMedia';
import {HAS_ACTIVE_OWNER} from './mediaItems';

/** Resolves to false if `item` has finished, or if it or its owner was deleted. */
async function updateActiveItem(
  transaction: Transaction,
  {id, userId, dreamId}: MediaItemRow,
  values: Partial<MediaItemRow>,
): Promise<boolean> {
  const {rowCount} = await transaction
    .update(mediaItems)
    .set(values)
    .where(
      matchActiveJobs(mediaItems, and(eq(mediaItems.id, id), HAS_ACTIVE_OWNER)),
    );
  const isUpdated = rowCount === 1;
  if (isUpdated && dreamId) {
    await applyDreamChange(transaction, {id: dreamId, userId});
  }
  return isUpdated;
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
    !(await withUserLock(dependencies.database, item.userId, transaction =>
      updateActiveItem(transaction, item, {status: 'running'}),
    ))
  ) {
    return;
  }
  await superviseJob(dependencies, mediaItems, item, {
    generateResult: signal => generateMedia(dependencies, item, signal),
    storeResult: media =>
      commitMediaFiles(dependencies, item.userId, media, (transaction, files) =>
        updateActiveItem(transaction, item, {
          ...files,
          status: 'ready',
          prompt: null,
        }),
      ),
  });
}
