import type {DreamRecording} from '@moonwake/contracts/dream';
import {and, eq, inArray, notExists, sql} from 'drizzle-orm';

import {ApiError} from '../../apiError';
import type {Transaction} from '../../db/database';
import {dreams} from '../../db/tables/dreams';
import {uploads} from '../../db/tables/uploads';

/** Excludes the audio from the purge. Throws unless `userId` uploaded all of it. */
export async function retainRecordings(
  transaction: Transaction,
  userId: string,
  recordings: DreamRecording[],
): Promise<void> {
  const audioKeys = recordings.map(({audioKey}) => audioKey);
  if (audioKeys.length === 0) {
    return;
  }
  const retainedUploads = await transaction
    .update(uploads)
    .set({unreferencedSince: null})
    .where(
      and(
        inArray(uploads.storageKey, audioKeys),
        eq(uploads.userId, userId),
        eq(uploads.purpose, 'audio'),
      ),
    )
    .returning({storageKey: uploads.storageKey});

  const missingKeys = audioKeys.filter(
    audioKey =>
      !retainedUploads.some(({storageKey}) => storageKey === audioKey),
  );
  if (missingKeys.length > 0) {
    throw new ApiError(
      'not_found',
      `audioKey=${missingKeys.join(',')} was not found`,
      {audioKeys: missingKeys},
    );
  }
}

/** Starts the retention period of each recording that no dream lists any more. */
export async function releaseRecordings(
  transaction: Transaction,
  recordings: DreamRecording[],
  now: Date,
): Promise<void> {
  const audioKeys = recordings.map(({audioKey}) => audioKey);
  if (audioKeys.length === 0) {
    return;
  }
  const referencingDreams = transaction
    .select({id: dreams.id})
    .from(dreams)
    .where(
      and(
        eq(dreams.userId, uploads.userId),
        sql`${dreams.recordings} @> jsonb_build_array(jsonb_build_object('audioKey', ${uploads.storageKey}))`,
      ),
    );
  await transaction
    .update(uploads)
    .set({unreferencedSince: now})
    .where(
      and(inArray(uploads.storageKey, audioKeys), notExists(referencingDreams)),
    );
}
