import {
  MAX_BODY_LENGTH,
  MAX_RECORDING_COUNT,
  MIN_BODY_LENGTH,
} from '@moonwake/contracts/limits';
import {countCharacters} from '@moonwake/contracts/text';

import {clearEmptyChanges} from './changes';
import {hasConflict, needsConflictCopy} from './conflicts';
import {getSavedFields} from './record';
import {
  isAwaitingTranscript,
  isRemovedInDraft,
  listSavedRecordings,
} from './recordings';
import type {DreamRecord, Operation, Recording} from './types';

export type ContentProblem =
  'text_too_short' | 'text_too_long' | 'too_many_recordings';

export type SyncStep =
  | {type: 'send'; operation: Operation}
  | {type: 'upload'; recording: Recording}
  | {type: 'transcribe'; recording: Recording; audioKey: string}
  | {type: 'copy'; copyId: string}
  | {type: 'clear' | 'rebase' | 'prepare'};

/** Returns the reason why the user must edit the dream before it can sync. */
export function findContentProblem(record: DreamRecord): ContentProblem | null {
  const characterCount = countCharacters(getSavedFields(record).body);
  if (characterCount < MIN_BODY_LENGTH) {
    return 'text_too_short';
  }
  if (characterCount > MAX_BODY_LENGTH) {
    return 'text_too_long';
  }
  return listSavedRecordings(record).length > MAX_RECORDING_COUNT
    ? 'too_many_recordings'
    : null;
}

/** Recordings are processed one at a time, which keeps transcripts in order. */
function getRecordingStep(recordings: Recording[]): SyncStep | null {
  const recording = recordings.find(
    candidate =>
      isAwaitingTranscript(candidate) ||
      (candidate.stage === 'saved' && !candidate.audioKey),
  );
  if (!recording) {
    return null;
  }
  const {audioKey} = recording;
  return audioKey
    ? {type: 'transcribe', recording, audioKey}
    : {type: 'upload', recording};
}

function getChangesStep(record: DreamRecord): SyncStep | null {
  const {changes} = record;
  if (!changes) {
    return null;
  }
  if (clearEmptyChanges(record) !== record) {
    return {type: 'clear'};
  }
  if (hasConflict(record)) {
    return needsConflictCopy(record)
      ? {type: 'copy', copyId: changes.conflictCopyId}
      : {type: 'rebase'};
  }
  return changes.isDeletion || !findContentProblem(record)
    ? {type: 'prepare'}
    : null;
}

/** Returns null if the record is synced or waits for the user. */
export function getNextStep(record: DreamRecord): SyncStep | null {
  const {operation, changes, rejection, localRecordings} = record;
  if (operation) {
    return {type: 'send', operation};
  }
  if (rejection) {
    // The user may be dictating the correction.
    return getRecordingStep(
      localRecordings.filter(({stage}) => stage === 'draft'),
    );
  }
  if (changes?.isDeletion) {
    return getChangesStep(record);
  }
  if (getRecordingStep(localRecordings)) {
    // A recording that the draft removes waits until the draft is saved or discarded.
    return getRecordingStep(
      localRecordings.filter(recording => !isRemovedInDraft(record, recording)),
    );
  }
  return getChangesStep(record);
}
