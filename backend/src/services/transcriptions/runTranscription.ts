import {ACTIVE_JOB_STATUSES} from '@moonwake/contracts/jobStatus';
import type {Transcription} from '@moonwake/contracts/transcription';
import {and, eq, inArray} from 'drizzle-orm';

import {InvalidAudioError} from '../../adapters/transcriber/types';
import {requireCapability} from '../../apiError';
import {transcriptions} from '../../db/tables/uploads';
import type {Dependencies} from '../../dependencies';

async function transcribeUpload(
  {fileStorage, logger, transcriber}: Dependencies,
  audioKey: string,
  language: string | null,
): Promise<Transcription> {
  try {
    const {transcribeAudio} = requireCapability(transcriber, 'transcription');
    const audio = await fileStorage.readFile(audioKey);
    const text = await transcribeAudio(audio, language).finally(() =>
      audio.destroy(),
    );
    return {status: 'ready', text, error: null};
  } catch (error) {
    logger.warn({err: error, audioKey}, 'Transcription failed');
    return {
      status: 'failed',
      text: null,
      error:
        error instanceof InvalidAudioError
          ? error.code
          : 'transcription_failed',
    };
  }
}

/** Idempotent: if the job runs twice, the first stored result is final. */
export async function runTranscription(
  dependencies: Dependencies,
  {audioKey}: {audioKey: string},
): Promise<void> {
  const {database} = dependencies;
  const isActive = and(
    eq(transcriptions.audioKey, audioKey),
    inArray(transcriptions.status, ACTIVE_JOB_STATUSES),
  );
  const [transcription] = await database
    .update(transcriptions)
    .set({status: 'running'})
    .where(isActive)
    .returning();
  if (!transcription) {
    return;
  }
  const result = await transcribeUpload(
    dependencies,
    audioKey,
    transcription.language,
  );
  await database.update(transcriptions).set(result).where(isActive);
}
