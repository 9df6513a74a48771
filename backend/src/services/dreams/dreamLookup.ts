import {and, eq} from 'drizzle-orm';

import {ApiError} from '../../apiError';
import type {QueryExecutor} from '../../db/database';
import {dreams, dreamTombstones} from '../../db/tables/dreams';
import {
  DREAM_COLUMNS,
  serializeDream,
  type DreamWithMedia,
} from './serializeDream';

export function createDreamNotFoundError(dreamId: string): ApiError {
  return new ApiError('not_found', `Dream id=${dreamId} was not found`);
}

export function createDreamDeletedError(dreamId: string): ApiError {
  return new ApiError('dream_deleted', `Dream id=${dreamId} was deleted`);
}

export function assertBaseRevision(
  dream: DreamWithMedia,
  baseRevision: number,
): void {
  if (baseRevision !== dream.revision) {
    throw new ApiError(
      'revision_conflict',
      `baseRevision=${baseRevision} does not match revision=${dream.revision}`,
      {dream: serializeDream(dream)},
    );
  }
}

export async function findOwnDream(
  executor: QueryExecutor,
  userId: string,
  dreamId: string,
): Promise<DreamWithMedia | undefined> {
  const [dream] = await executor
    .select(DREAM_COLUMNS)
    .from(dreams)
    .where(and(eq(dreams.id, dreamId), eq(dreams.userId, userId)));
  return dream;
}

export async function getOwnDream(
  executor: QueryExecutor,
  userId: string,
  dreamId: string,
): Promise<DreamWithMedia> {
  const dream = await findOwnDream(executor, userId, dreamId);
  if (!dream) {
    throw createDreamNotFoundError(dreamId);
  }
  return dream;
}

export async function findTombstoneOwnerId(
  executor: QueryExecutor,
  dreamId: string,
): Promise<string | undefined> {
  const [tombstone] = await executor
    .select()
    .from(dreamTombstones)
    .where(eq(dreamTombstones.id, dreamId));
  return tombstone?.userId;
}

/** Like `getOwnDream`, but throws `dream_deleted` for the user's own tombstone. */
export async function getUpdatableDream(
  executor: QueryExecutor,
  userId: string,
  dreamId: string,
): Promise<DreamWithMedia> {
  const dream = await findOwnDream(executor, userId, dreamId);
  if (dream) {
    return dream;
  }
  throw (await findTombstoneOwnerId(executor, dreamId)) === userId
    ? createDreamDeletedError(dreamId)
    : createDreamNotFoundError(dreamId);
}
