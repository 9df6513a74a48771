import type {Transcription} from '@moonwake/contracts/transcription';

import {
  fetchTranscription,
  startTranscription,
} from '@/services/transcriptionApi';
import {hasErrorCode} from '@/utils/requestError';

import {resetUploads, updateRecording} from '../record/recordings';
import {appendTranscript} from '../record/transcripts';
import type {Recording} from '../record/types';
import type {RecordUpdate} from '../storage/recordWriter';
import type {SyncContext} from '../syncContext';
import {getRejection} from './rejection';
import type {TaskOutcome} from './retryingTask';

const MAX_FAILURE_COUNT = 3;

type StepResult = {update: RecordUpdate; outcome: TaskOutcome};

function interpretTranscription(
  {status, text, error}: Transcription,
  recording: Recording,
  conflictCopyId: string,
): StepResult {
  if (status === 'ready') {
    return {
      update: record =>
        appendTranscript(record, recording.id, text ?? '', conflictCopyId),
      outcome: 'done',
    };
  }
  if (status === 'failed') {
    const transcriptFailureCount = recording.transcriptFailureCount + 1;
    const canRetry =
      error === 'transcription_failed' &&
      transcriptFailureCount < MAX_FAILURE_COUNT;
    return {
      update: record =>
        updateRecording(record, recording.id, {
          transcriptFailureCount,
          transcriptStatus: canRetry ? 'pending' : 'failed',
        }),
      outcome: canRetry ? 'retry' : 'done',
    };
  }
  return {
    update: record =>
      recording.transcriptStatus === 'requested'
        ? record
        : updateRecording(record, recording.id, {
            transcriptStatus: 'requested',
          }),
    outcome: 'poll',
  };
}

function interpretError(
  error: unknown,
  recording: Recording,
  audioKey: string,
): StepResult {
  if (hasErrorCode(error, 'not_found')) {
    return {
      update: record => resetUploads(record, [audioKey]),
      outcome: 'retry',
    };
  }
  if (hasErrorCode(error, 'capability_unavailable') || getRejection(error)) {
    return {
      update: record =>
        updateRecording(record, recording.id, {transcriptStatus: 'failed'}),
      outcome: 'done',
    };
  }
  throw error;
}

/** Starts or polls the transcription once, and appends the text if it is ready. */
export async function transcribeRecording(
  {client, writer, createId, getTranscriptionLanguage}: SyncContext,
  recordId: string,
  recording: Recording,
  audioKey: string,
): Promise<TaskOutcome> {
  const request =
    recording.transcriptStatus === 'requested'
      ? fetchTranscription(client, audioKey)
      : startTranscription(client, {
          audioKey,
          language: getTranscriptionLanguage(),
        });
  const {update, outcome} = await request.then(
    transcription =>
      interpretTranscription(transcription, recording, createId()),
    (error: unknown) => interpretError(error, recording, audioKey),
  );
  await writer.commitUpdate(recordId, update);
  return outcome;
}
