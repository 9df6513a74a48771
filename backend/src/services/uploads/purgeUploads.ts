import {subDays} from 'date-fns/subDays';
import {and, eq, lt} from 'drizzle-orm';

import {uploads} from '../../db/tables/uploads';
import type {Dependencies} from '../../dependencies';

export const UPLOAD_RETENTION_DAYS = 7;

export async function purgeUnreferencedUploads({
  database,
  fileStorage,
  getCurrentTime,
}: Dependencies): Promise<void> {
  const isExpired = lt(
    uploads.unreferencedSince,
    subDays(getCurrentTime(), UPLOAD_RETENTION_DAYS),
  );
  const expiredUploads = await database
    .select({storageKey: uploads.storageKey})
    .from(uploads)
    .where(isExpired);

  for (const {storageKey} of expiredUploads) {
    await database.transaction(async transaction => {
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
