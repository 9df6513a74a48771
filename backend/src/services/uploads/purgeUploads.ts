import {subDays} from 'date-fns/subDays';
import {subHours} from 'date-fns/subHours';
import {and, eq, lt, or} from 'drizzle-orm';

import {uploads} from '../../db/tables/uploads';
import {runTransaction} from '../../db/transaction';
import type {Dependencies} from '../../dependencies';

export const UPLOAD_RETENTION_DAYS = 7;
/** An unreferenced face photo has no recorded consent. */
const FACE_UPLOAD_RETENTION_HOURS = 1;

export async function purgeUnreferencedUploads({
  database,
  fileStorage,
  getCurrentTime,
}: Dependencies): Promise<void> {
  const now = getCurrentTime();
  const isExpired = or(
    lt(uploads.unreferencedSince, subDays(now, UPLOAD_RETENTION_DAYS)),
    and(
      eq(uploads.purpose, 'face'),
      lt(uploads.unreferencedSince, subHours(now, FACE_UPLOAD_RETENTION_HOURS)),
    ),
  );
  const expiredUploads = await database
    .select({storageKey: uploads.storageKey})
    .from(uploads)
    .where(isExpired);

  for (const {storageKey} of expiredUploads) {
    await runTransaction(database, async transaction => {
      // Checked again under the row lock: a dream may have referenced it since.
      const {rowCount} = await transaction
        .delete(uploads)
        .where(and(eq(uploads.storageKey, storageKey), isExpired));
      if (rowCount === 1) {
        await fileStorage.deleteFile(storageKey);
      }
    });
  }
}
