import {applyEdit} from './changes';
import {editDraft} from './drafts';
import {getSavedFields} from './record';
import {
  isAwaitingTranscript,
  isSavedRecording,
  updateRecording,
} from './recordings';
import type {DreamRecord} from './types';

function appendParagraph(body: string, paragraph: string): string {
  return body.trim() === '' ? paragraph : `${body.trimEnd()}\n\n${paragraph}`;
}

/** Appends `text` and marks the recording in one update, so it happens once. */
export function appendTranscript(
  record: DreamRecord,
  recordingId: string,
  text: string,
  conflictCopyId: string,
): DreamRecord {
  const recording = record.localRecordings.find(({id}) => id === recordingId);
  if (!recording || !isAwaitingTranscript(recording)) {
    return record;
  }
  if (text === '') {
    return updateRecording(record, recordingId, {
      transcriptStatus: 'no_speech',
    });
  }
  if (record.draft) {
    const body = appendParagraph(record.draft.fields.body, text);
    return updateRecording(editDraft(record, {body}), recordingId, {
      transcriptStatus: 'in_draft',
    });
  }
  const body = appendParagraph(getSavedFields(record).body, text);
  return updateRecording(
    applyEdit(record, {conflictCopyId, fields: {body}}),
    recordingId,
    {transcriptStatus: 'appended'},
  );
}

/** Queues every failed transcript, and any rejected changes, again. */
export function retryRecord(
  record: DreamRecord,
  conflictCopyId: string,
): DreamRecord {
  const failedRecordings = record.localRecordings.filter(
    ({transcriptStatus}) => transcriptStatus === 'failed',
  );
  const retriedRecord: DreamRecord = {
    ...record,
    rejection: null,
    localRecordings: record.localRecordings.map(recording =>
      failedRecordings.includes(recording)
        ? {...recording, transcriptStatus: 'pending', transcriptFailureCount: 0}
        : recording,
    ),
  };
  // The empty edit records the visibility that the user sees now.
  return failedRecordings.some(isSavedRecording)
    ? applyEdit(retriedRecord, {conflictCopyId})
    : retriedRecord;
}
