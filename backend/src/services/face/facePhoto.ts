import {JOB_ERRORS} from '@moonwake/contracts/generationJobs';
import {and, eq} from 'drizzle-orm';

import type {FileStorage} from '../../adapters/fileStorage/types';
import type {QueryExecutor, Transaction} from '../../db/database';
import {getOnlyRow} from '../../db/queries';
import {mediaItems} from '../../db/tables/generation';
import {uploads} from '../../db/tables/uploads';
import {users, type UserRow} from '../../db/tables/users';
import type {Dependencies} from '../../dependencies';
import {failMediaJobs} from '../generation/failJobs';
import {getOwnUpload} from '../uploads/uploads';
import {withUserLock} from '../users/userLock';

/** The key and the consent are always set and cleared together. */
export async function findFacePhotoKey(
  executor: QueryExecutor,
  userId: string,
): Promise<string | null> {
  const [user] = await executor
    .select({facePhotoKey: users.facePhotoKey})
    .from(users)
    .where(eq(users.id, userId));
  return user?.facePhotoKey ?? null;
}

async function replaceFacePhoto(
  transaction: Transaction,
  fileStorage: FileStorage,
  userId: string,
  values: Pick<UserRow, 'facePhotoKey' | 'faceConsentAt'>,
): Promise<UserRow> {
  const previousKey = await findFacePhotoKey(transaction, userId);
  const user = await transaction
    .update(users)
    .set(values)
    .where(eq(users.id, userId))
    .returning()
    .then(getOnlyRow);
  if (previousKey && previousKey !== values.facePhotoKey) {
    await transaction
      .delete(uploads)
      .where(eq(uploads.storageKey, previousKey));
    // Before the commit, so a success response implies that the file is deleted.
    await fileStorage.deleteFile(previousKey);
  }
  return user;
}

export function setFacePhoto(
  {database, fileStorage, getCurrentTime}: Dependencies,
  userId: string,
  storageKey: string,
): Promise<UserRow> {
  return withUserLock(database, userId, async transaction => {
    // The update comes first, because its row lock excludes the upload purge.
    await transaction
      .update(uploads)
      .set({unreferencedSince: null})
      .where(
        and(eq(uploads.storageKey, storageKey), eq(uploads.userId, userId)),
      );
    await getOwnUpload(transaction, userId, storageKey, 'face');
    return replaceFacePhoto(transaction, fileStorage, userId, {
      facePhotoKey: storageKey,
      faceConsentAt: getCurrentTime(),
    });
  });
}

export function deleteFacePhoto(
  {database, fileStorage}: Dependencies,
  userId: string,
): Promise<UserRow> {
  return withUserLock(database, userId, async transaction => {
    await failMediaJobs(
      transaction,
      and(eq(mediaItems.userId, userId), eq(mediaItems.kind, 'face_image')),
      JOB_ERRORS.facePhotoDeleted,
    );
    return replaceFacePhoto(transaction, fileStorage, userId, {
      facePhotoKey: null,
      faceConsentAt: null,
    });
  });
}
