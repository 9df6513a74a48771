import {findContentProblem, type ContentProblem} from './nextStep';
import {isAwaitingTranscript, listSavedRecordings} from './recordings';
import type {DreamRecord} from './types';

export type SyncStatus =
  | 'synced'
  | 'uploading'
  | 'transcribing'
  | 'sending'
  | 'rejected'
  | ContentProblem;

/** Returns what the saved dream is waiting for. The draft is not considered. */
export function getSyncStatus(record: DreamRecord): SyncStatus {
  if (!record.changes) {
    return 'synced';
  }
  if (record.rejection) {
    return 'rejected';
  }
  const recording = listSavedRecordings(record).find(
    candidate => !candidate.audioKey || isAwaitingTranscript(candidate),
  );
  if (recording) {
    return recording.audioKey ? 'transcribing' : 'uploading';
  }
  return findContentProblem(record) ?? 'sending';
}

export function countPendingDeletions(records: DreamRecord[]): number {
  return records.filter(({changes}) => changes?.isDeletion).length;
}

/** True if the queue will deliver the record without any action by the user. */
export function isSyncInProgress(record: DreamRecord): boolean {
  const status = getSyncStatus(record);
  return (
    status === 'uploading' || status === 'transcribing' || status === 'sending'
  );
}
