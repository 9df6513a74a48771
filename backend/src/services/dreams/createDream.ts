import type {CreateDreamRequest} from '@moonwake/contracts/dreamRequests';
import {min} from 'date-fns/min';

import {dreams} from '../../db/tables/dreams';
import type {Dependencies} from '../../dependencies';
import {withUserLock} from '../users/userLock';
import {allocateChangeSequence} from './dreamChanges';
import {assertDreamDateNotInFuture} from './dreamDate';
import {
  createDreamDeletedError,
  createDreamNotFoundError,
  findOwnDream,
  findTombstoneOwnerId,
} from './dreamLookup';
import {enqueueThemeExtraction} from './dreamThemes';
import {retainRecordings} from './recordingReferences';
import {DREAM_COLUMNS, type DreamWithMedia} from './serializeDream';

/** Idempotent by `request.id`: a repeated request returns the stored dream. */
export function createDream(
  {database, getCurrentTime}: Dependencies,
  userId: string,
  request: CreateDreamRequest,
): Promise<{dream: DreamWithMedia; isCreated: boolean}> {
  return withUserLock(database, userId, async transaction => {
    const existingDream = await findOwnDream(transaction, userId, request.id);
    if (existingDream) {
      return {dream: existingDream, isCreated: false};
    }
    const tombstoneOwnerId = await findTombstoneOwnerId(
      transaction,
      request.id,
    );
    if (tombstoneOwnerId) {
      throw tombstoneOwnerId === userId
        ? createDreamDeletedError(request.id)
        : createDreamNotFoundError(request.id);
    }

    const now = getCurrentTime();
    assertDreamDateNotInFuture(request.dreamDate, now);
    await retainRecordings(transaction, userId, request.recordings ?? []);
    const [dream] = await transaction
      .insert(dreams)
      .values({
        ...request,
        userId,
        changeSequence: await allocateChangeSequence(transaction, userId),
        createdAt: min([request.createdAt ?? now, now]),
        updatedAt: now,
      })
      .onConflictDoNothing()
      .returning(DREAM_COLUMNS);
    if (!dream) {
      // The id belongs to another user's dream.
      throw createDreamNotFoundError(request.id);
    }
    await enqueueThemeExtraction(transaction, dream.id);
    return {dream, isCreated: true};
  });
}
