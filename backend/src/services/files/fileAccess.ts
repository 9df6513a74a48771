import {and, eq} from 'drizzle-orm';

import type {Database} from '../../db/database';
import {mediaItems} from '../../db/tables/generation';
import type {UserRow} from '../../db/tables/users';
import {getOwnUpload} from '../uploads/uploads';

type StoredFile = {storageKey: string; contentType: string; byteCount: number};

type FileRequest = {storageKey: string; isThumbnail: boolean};

async function findMediaFile(
  database: Database,
  viewer: UserRow,
  request: FileRequest,
): Promise<StoredFile | undefined> {
  const [item] = await database
    .select()
    .from(mediaItems)
    .where(
      and(
        eq(mediaItems.storageKey, request.storageKey),
        eq(mediaItems.userId, viewer.id),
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
