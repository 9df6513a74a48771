import {JOB_ERRORS} from '@moonwake/contracts/generationJobs';
import {eq} from 'drizzle-orm';

import {dreams, dreamTombstones} from '../../db/tables/dreams';
import {analyses, mediaItems} from '../../db/tables/generation';
import type {Dependencies} from '../../dependencies';
import {failAnalysisJobs} from '../generation/failJobs';
import {deleteMediaRows} from '../media/deleteMedia';
import {withUserLock} from '../users/userLock';
import {allocateChangeSequence} from './dreamChanges';
import {
  assertBaseRevision,
  createDreamNotFoundError,
  findOwnDream,
  findTombstoneOwnerId,
} from './dreamLookup';
import {releaseRecordings} from './recordingReferences';

export function deleteDream(
  {database, getCurrentTime}: Dependencies,
  userId: string,
  dreamId: string,
  baseRevision?: number,
): Promise<void> {
  return withUserLock(database, userId, async transaction => {
    const dream = await findOwnDream(transaction, userId, dreamId);
    if (!dream) {
      if ((await findTombstoneOwnerId(transaction, dreamId)) === userId) {
        return;
      }
      throw createDreamNotFoundError(dreamId);
    }
    if (baseRevision !== undefined) {
      assertBaseRevision(dream, baseRevision);
    }

    await deleteMediaRows(transaction, eq(mediaItems.dreamId, dreamId));
    // Refunds the unfinished analyses before the cascade deletes them.
    await failAnalysisJobs(
      transaction,
      eq(analyses.dreamId, dreamId),
      JOB_ERRORS.generationFailed,
    );
    await transaction.delete(dreams).where(eq(dreams.id, dreamId));
    await transaction.insert(dreamTombstones).values({
      id: dreamId,
      userId,
      changeSequence: await allocateChangeSequence(transaction, userId),
    });
    await releaseRecordings(transaction, dream.recordings, getCurrentTime());
  });
}
