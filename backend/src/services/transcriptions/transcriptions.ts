import type {
  Transcription,
  TranscriptionRequest,
} from '@moonwake/contracts/transcription';
import {eq} from 'drizzle-orm';

import {ApiError, requireCapability} from '../../apiError';
import {runTransaction} from '../../db/transaction';
import type {Database} from '../../db/database';
import {enqueueJob} from '../../db/jobQueue';
import {transcriptions} from '../../db/tables/uploads';
import type {Dependencies} from '../../dependencies';
import {consumeRateLimit} from '../rateLimits/rateLimits';
import {getOwnUpload} from '../uploads/uploads';

async function findOwnTranscription(
  database: Database,
  userId: string,
  audioKey: string,
): Promise<Transcription | undefined> {
  await getOwnUpload(database, userId, audioKey, 'audio');
  const [transcription] = await database
    .select()
    .from(transcriptions)
    .where(eq(transcriptions.audioKey, audioKey));
  return transcription;
}

export async function getTranscription(
  {database}: Dependencies,
  userId: string,
  audioKey: string,
): Promise<Transcription> {
  const transcription = await findOwnTranscription(database, userId, audioKey);
  if (!transcription) {
    throw new ApiError(
      'not_found',
      `audioKey=${audioKey} has no transcription`,
    );
  }
  return transcription;
}

/** Starts a transcription, returns the existing one, or retries a failed one. */
export async function startTranscription(
  dependencies: Dependencies,
  userId: string,
  {audioKey, language = null}: TranscriptionRequest,
): Promise<Transcription> {
  const {database, transcriber} = dependencies;
  const existingTranscription = await findOwnTranscription(
    database,
    userId,
    audioKey,
  );
  if (existingTranscription && existingTranscription.status !== 'failed') {
    return existingTranscription;
  }
  requireCapability(transcriber, 'transcription');
  await consumeRateLimit(
    dependencies,
    'RATE_LIMIT_TRANSCRIPTIONS_PER_USER',
    userId,
  );

  const row = {
    audioKey,
    language,
    status: 'queued',
    text: null,
    error: null,
  } as const;
  await runTransaction(database, async transaction => {
    const {rowCount} = await transaction
      .insert(transcriptions)
      .values(row)
      .onConflictDoUpdate({
        target: transcriptions.audioKey,
        set: row,
        setWhere: eq(transcriptions.status, 'failed'),
      });
    // No row changes if a concurrent request has already enqueued the job.
    if (rowCount === 1) {
      await enqueueJob(transaction, 'transcribe-audio', {audioKey});
    }
  });
  return row;
}
