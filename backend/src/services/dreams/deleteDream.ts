import {eq} from 'drizzle-orm';

import {dreams, dreamTombstones} from '../../db/tables/dreams';
import type {Dependencies} from '../../dependencies';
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

    await transaction.delete(dreams).where(eq(dreams.id, dreamId));
    await transaction.insert(dreamTombstones).values({
      id: dreamId,
      userId,
      changeSequence: await allocateChangeSequence(transaction, userId),
    });
    await releaseRecordings(transaction, dream.recordings, getCurrentTime());
  });
}
