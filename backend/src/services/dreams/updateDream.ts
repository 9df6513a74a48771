import {isDeepStrictEqual} from 'node:util';
import type {UpdateDreamRequest} from '@moonwake/contracts/dreamRequests';

import type {Dependencies} from '../../dependencies';
import {withUserLock} from '../users/userLock';
import {applyDreamChange} from './dreamChanges';
import {assertDreamDateNotInFuture} from './dreamDate';
import {assertBaseRevision, getUpdatableDream} from './dreamLookup';
import {joinDreamText} from './dreamText';
import {enqueueThemeExtraction} from './dreamThemes';
import {releaseRecordings, retainRecordings} from './recordingReferences';
import type {DreamWithMedia} from './serializeDream';

export function updateDream(
  {database, getCurrentTime}: Dependencies,
  userId: string,
  dreamId: string,
  {baseRevision, ...fields}: UpdateDreamRequest,
): Promise<DreamWithMedia> {
  return withUserLock(database, userId, async transaction => {
    const dream = await getUpdatableDream(transaction, userId, dreamId);
    // This makes the retry of a committed update succeed.
    if (isDeepStrictEqual({...dream, ...fields}, dream)) {
      return dream;
    }
    assertBaseRevision(dream, baseRevision);

    const now = getCurrentTime();
    if (fields.dreamDate) {
      assertDreamDateNotInFuture(fields.dreamDate, now);
    }
    const isTextChanged =
      joinDreamText({...dream, ...fields}) !== joinDreamText(dream);
    const updatedDream = await applyDreamChange(transaction, dream, {
      ...fields,
      themes: isTextChanged ? [] : dream.themes,
      revision: dream.revision + 1,
      updatedAt: now,
    });
    if (isTextChanged) {
      await enqueueThemeExtraction(transaction, dreamId);
    }
    if (fields.recordings) {
      await retainRecordings(transaction, userId, fields.recordings);
      await releaseRecordings(transaction, dream.recordings, now);
    }
    return updatedDream;
  });
}
