import {and, eq, getTableColumns, or} from 'drizzle-orm';

import type {Database} from '../../db/database';
import {dreams} from '../../db/tables/dreams';
import {mediaItems} from '../../db/tables/generation';
import {users, type UserRow} from '../../db/tables/users';
import {isPostUnderReview, isPostVisible} from '../posts/postAccess';
import {getOwnUpload} from '../uploads/uploads';

type StoredFile = {storageKey: string; contentType: string; byteCount: number};

type FileRequest = {storageKey: string; isThumbnail: boolean};

async function findMediaFile(
  database: Database,
  viewer: UserRow,
  request: FileRequest,
): Promise<StoredFile | undefined> {
  const isSharedWithViewer = and(
    eq(mediaItems.status, 'ready'),
    or(
      isPostVisible(viewer.id),
      isPostUnderReview(viewer.id).if(viewer.isModerator),
    ),
  );
  const [item] = await database
    .select(getTableColumns(mediaItems))
    .from(mediaItems)
    .innerJoin(users, eq(users.id, mediaItems.userId))
    // A recap has no dream, so only its owner matches.
    .leftJoin(dreams, eq(dreams.id, mediaItems.dreamId))
    .where(
      and(
        eq(mediaItems.storageKey, request.storageKey),
        or(eq(mediaItems.userId, viewer.id), isSharedWithViewer),
      ),
    );
  if (!item) {
    return undefined;
  }
  const {storageKey, contentType, byteCount} = request.isThumbnail
    ? {
        storageKey: item.thumbnailKey,
        contentType: 'image/jpeg',
        byteCount: item.thumbnailByteCount,
      }
    : item;
  return storageKey && contentType && byteCount
    ? {storageKey, contentType, byteCount}
    : undefined;
}

/** Throws `not_found` unless `viewer` may read the file. Uploads are never shared. */
export async function getReadableFile(
  database: Database,
  viewer: UserRow,
  request: FileRequest,
): Promise<StoredFile> {
  return (
    (await findMediaFile(database, viewer, request)) ??
    getOwnUpload(database, viewer.id, request.storageKey)
  );
}
