import type {DreamRecording} from '@moonwake/contracts/dream';

import type {DreamRecord, Recording} from './types';

export function isAwaitingTranscript({
  stage,
  transcriptStatus,
}: Recording): boolean {
  return (
    stage !== 'recording' &&
    (transcriptStatus === 'pending' || transcriptStatus === 'requested')
  );
}

export function isSavedRecording({stage}: Recording): boolean {
  return stage === 'saved' || stage === 'synced';
}

export function isRemovedInDraft(
  {draft}: DreamRecord,
  {id}: Recording,
): boolean {
  return draft?.removedRecordingIds.includes(id) ?? false;
}

export function hasFailedTranscript(recordings: Recording[]): boolean {
  return recordings.some(({transcriptStatus}) => transcriptStatus === 'failed');
}

function createRemoteRecording({
  audioKey,
  durationMs,
}: DreamRecording): Recording {
  return {
    id: audioKey,
    filePath: null,
    audioKey,
    durationMs,
    stage: 'synced',
    transcriptStatus: 'appended',
    transcriptFailureCount: 0,
  };
}

/** Returns the snapshot's recordings with pending additions and removals applied. */
export function listSavedRecordings({
  snapshot,
  changes,
  localRecordings,
}: DreamRecord): Recording[] {
  const serverRecordings = (snapshot?.recordings ?? [])
    .filter(({audioKey}) => !changes?.removedAudioKeys.includes(audioKey))
    .map(
      recording =>
        localRecordings.find(({audioKey}) => audioKey === recording.audioKey) ??
        createRemoteRecording(recording),
    );
  const addedRecordings = localRecordings.filter(
    recording =>
      recording.stage === 'saved' && !serverRecordings.includes(recording),
  );
  return [...serverRecordings, ...addedRecordings];
}

/** Returns the saved recordings with the draft's additions and removals applied. */
export function listLatestRecordings(record: DreamRecord): Recording[] {
  return [
    ...listSavedRecordings(record).filter(
      recording => !isRemovedInDraft(record, recording),
    ),
    ...record.localRecordings.filter(({stage}) => stage === 'draft'),
  ];
}

export function addRecording(
  record: DreamRecord,
  id: string,
  filePath: string,
): DreamRecord {
  const recording: Recording = {
    id,
    filePath,
    audioKey: null,
    durationMs: 0,
    stage: 'recording',
    transcriptStatus: 'pending',
    transcriptFailureCount: 0,
  };
  return {...record, localRecordings: [...record.localRecordings, recording]};
}

export function updateRecording(
  record: DreamRecord,
  recordingId: string,
  values: Partial<Recording>,
): DreamRecord {
  return {
    ...record,
    localRecordings: record.localRecordings.map(recording =>
      recording.id === recordingId ? {...recording, ...values} : recording,
    ),
  };
}

export function removeRecording(
  record: DreamRecord,
  recordingId: string,
): DreamRecord {
  return {
    ...record,
    localRecordings: record.localRecordings.filter(
      ({id}) => id !== recordingId,
    ),
  };
}

/** Makes the queue upload the files for `audioKeys` again. */
export function resetUploads(
  record: DreamRecord,
  audioKeys: string[],
): DreamRecord {
  return {
    ...record,
    localRecordings: record.localRecordings.map(recording =>
      recording.audioKey && audioKeys.includes(recording.audioKey)
        ? {
            ...recording,
            audioKey: null,
            transcriptStatus: isAwaitingTranscript(recording)
              ? 'pending'
              : recording.transcriptStatus,
          }
        : recording,
    ),
  };
}
