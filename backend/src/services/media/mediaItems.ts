import type {MediaItem} from '@moonwake/contracts/media';
import {and, eq, sql} from 'drizzle-orm';

import {ApiError} from '../../apiError';
import type {QueryExecutor} from '../../db/database';
import {mediaItems, type MediaItemRow} from '../../db/tables/generation';
import type {Dependencies} from '../../dependencies';
import {expireJobs} from '../generation/expireJobs';

/** A condition on `media_items`: the owner has not deleted their account. */
export const HAS_ACTIVE_OWNER = sql`exists (
  select from users where users.id = media_items.user_id and users.deleted_at is null
)`;

export function createMediaNotFoundError(mediaId: string): ApiError {
  return new ApiError('not_found', `Media item id=${mediaId} was not found`);
}

export function serializeMediaItem(item: MediaItemRow): MediaItem {
  const {id, dreamId, kind, style, status, storageKey, jobId, error} = item;
  const createdAt = item.createdAt.toISOString();
  return {
    id,
    dreamId,
    kind,
    style,
    status,
    storageKey,
    jobId,
    error,
    createdAt,
  };
}

export async function findOwnMediaItem(
  executor: QueryExecutor,
  userId: string,
  mediaId: string,
): Promise<MediaItemRow | undefined> {
  const [item] = await executor
    .select()
    .from(mediaItems)
    .where(and(eq(mediaItems.id, mediaId), eq(mediaItems.userId, userId)));
  return item;
}

export async function getMediaItem(
  dependencies: Dependencies,
  userId: string,
  mediaId: string,
): Promise<MediaItemRow> {
  await expireJobs(dependencies, {userId});
  const item = await findOwnMediaItem(dependencies.database, userId, mediaId);
  if (!item) {
    throw createMediaNotFoundError(mediaId);
  }
  return item;
}
