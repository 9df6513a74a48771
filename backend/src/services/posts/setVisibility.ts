import {VISIBILITIES} from '@moonwake/contracts/dream';
import type {VisibilityRequest} from '@moonwake/contracts/posts';

import type {Dependencies} from '../../dependencies';
import {applyDreamChange} from '../dreams/dreamChanges';
import {assertBaseRevision, getUpdatableDream} from '../dreams/dreamLookup';
import type {DreamWithMedia} from '../dreams/serializeDream';
import {withUserLock} from '../users/userLock';

export function setVisibility(
  {database, getCurrentTime}: Dependencies,
  userId: string,
  dreamId: string,
  {visibility, baseRevision}: VisibilityRequest,
): Promise<DreamWithMedia> {
  return withUserLock(database, userId, async transaction => {
    const dream = await getUpdatableDream(transaction, userId, dreamId);
    if (visibility === dream.visibility) {
      return dream;
    }
    // Narrowing exposes nothing, so a stale device can always withdraw a dream.
    const isWidening =
      VISIBILITIES.indexOf(visibility) > VISIBILITIES.indexOf(dream.visibility);
    if (isWidening && baseRevision !== undefined) {
      assertBaseRevision(dream, baseRevision);
    }

    const now = getCurrentTime();
    const isFirstTimePublic = visibility === 'public' && !dream.hasBeenPublic;
    return applyDreamChange(transaction, dream, {
      visibility,
      publishedAt: isFirstTimePublic ? now : (dream.publishedAt ?? now),
      hasBeenPublic: dream.hasBeenPublic || isFirstTimePublic,
      revision: dream.revision + 1,
      updatedAt: now,
    });
  });
}
