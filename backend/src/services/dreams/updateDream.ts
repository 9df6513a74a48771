import {isDeepStrictEqual} from 'node:util';
import type {UpdateDreamRequest} from '@moonwake/contracts/dreamRequests';
import {eq} from 'drizzle-orm';

import {getOnlyRow} from '../../db/queries';
import {dreams, type DreamRow} from '../../db/tables/dreams';
import type {Dependencies} from '../../dependencies';
import {withUserLock} from '../users/userLock';
import {allocateChangeSequence} from './dreamChanges';
import {assertDreamDateNotInFuture} from './dreamDate';
import {
  assertBaseRevision,
  createDreamDeletedError,
  createDreamNotFoundError,
  findOwnDream,
  findTombstoneOwnerId,
} from './dreamLookup';
import {releaseRecordings, retainRecordings} from './recordingReferences';

export function updateDream(
  {database, getCurrentTime}: Dependencies,
  userId: string,
  dreamId: string,
  {baseRevision, ...fields}: UpdateDreamRequest,
): Promise<DreamRow> {
  return withUserLock(database, userId, async transaction => {
    const dream = await findOwnDream(transaction, userId, dreamId);
    if (!dream) {
      const isDeleted =
        (await findTombstoneOwnerId(transaction, dreamId)) === userId;
      throw isDeleted
        ? createDreamDeletedError(dreamId)
        : createDreamNotFoundError(dreamId);
    }
    // This makes the retry of a committed update succeed.
    if (isDeepStrictEqual({...dream, ...fields}, dream)) {
      return dream;
    }
    assertBaseRevision(dream, baseRevision);

    const now = getCurrentTime();
    if (fields.dreamDate) {
      assertDreamDateNotInFuture(fields.dreamDate, now);
    }
    const updatedDream = await transaction
      .update(dreams)
      .set({
        ...fields,
        revision: dream.revision + 1,
        changeSequence: await allocateChangeSequence(transaction, userId),
        updatedAt: now,
      })
      .where(eq(dreams.id, dreamId))
      .returning()
      .then(getOnlyRow);
    if (fields.recordings) {
      await retainRecordings(transaction, userId, fields.recordings);
      await releaseRecordings(transaction, dream.recordings, now);
    }
    return updatedDream;
  });
}
