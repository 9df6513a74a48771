import {hash} from 'node:crypto';
import {openAsBlob} from 'node:fs';
import type {UploadFields} from '@moonwake/contracts/upload';
import {and, eq} from 'drizzle-orm';

import {ApiError} from '../../apiError';
import {runTransaction} from '../../db/transaction';
import type {QueryExecutor} from '../../db/database';
import {uploads, type UploadRow} from '../../db/tables/uploads';
import type {Dependencies} from '../../dependencies';
import {detectAudioType} from './detectAudioType';
import {encodeFacePhoto} from './encodeFacePhoto';

/** Stores the file at `filePath`. A repeated `id` keeps the first file. */
export async function storeUpload(
  {database, fileStorage, getCurrentTime}: Dependencies,
  userId: string,
  {id, purpose}: UploadFields,
  filePath: string,
): Promise<string> {
  const content =
    purpose === 'face'
      ? await encodeFacePhoto(filePath)
      : await openAsBlob(filePath, {type: await detectAudioType(filePath)});
  const storageKey = hash('sha256', `${userId}:${id}`);

  // The row commits only after the file is stored, so a row implies a file.
  await runTransaction(database, async transaction => {
    const {rowCount} = await transaction
      .insert(uploads)
      .values({
        storageKey,
        userId,
        purpose,
        contentType: content.type,
        byteCount: content.size,
        unreferencedSince: getCurrentTime(),
      })
      .onConflictDoNothing();
    if (rowCount === 1) {
      await fileStorage.writeFile(storageKey, content);
    }
  });
  return storageKey;
}

/** With a `purpose`, an upload that has another purpose is not found. */
export async function getOwnUpload(
  executor: QueryExecutor,
  userId: string,
  storageKey: string,
  purpose?: UploadFields['purpose'],
): Promise<UploadRow> {
  const [upload] = await executor
    .select()
    .from(uploads)
    .where(and(eq(uploads.storageKey, storageKey), eq(uploads.userId, userId)));
  if (!upload || (purpose && upload.purpose !== purpose)) {
    throw new ApiError('not_found', `storageKey=${storageKey} was not found`);
  }
  return upload;
}
