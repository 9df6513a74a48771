import {appendParagraph} from '@/utils/appendParagraph';

import {applyEdit} from './changes';
import {getCurrentBaseline, getSavedFields} from './record';
import {
  isAwaitingTranscript,
  isRemovedInDraft,
  isSavedRecording,
  updateRecording,
} from './recordings';
import type {Baseline, DreamRecord} from './types';

function appendToBody<Fields extends {body: string}>(
  fields: Fields,
  text: string,
): Fields {
  return {...fields, body: appendParagraph(fields.body, text)};
}

/** The draft receives the text as if it had been there when editing began. */
function appendToSavedDream(
  record: DreamRecord,
  text: string,
  conflictCopyId: string,
): DreamRecord {
  const {draft} = record;
  const body = appendParagraph(getSavedFields(record).body, text);
  // The user has not read this text, so for a shared dream it goes to a private copy.
  const baseline: Baseline = {
    ...getCurrentBaseline(record),
    visibility: 'private',
  };
  return {
    ...applyEdit(record, {conflictCopyId, baseline, fields: {body}}),
    draft: draft && {
      ...draft,
      baseline: appendToBody(draft.baseline, text),
      initialFields: appendToBody(draft.initialFields, text),
      fields: appendToBody(draft.fields, text),
    },
  };
}

/** Appends `text` and marks the recording in one update, so it happens once. */
export function appendTranscript(
  record: DreamRecord,
  recordingId: string,
  text: string,
  conflictCopyId: string,
): DreamRecord {
  const recording = record.localRecordings.find(({id}) => id === recordingId);
  if (
    !recording ||
    !isAwaitingTranscript(recording) ||
    isRemovedInDraft(record, recording)
  ) {
    return record;
  }
  if (text === '') {
    return updateRecording(record, recordingId, {
      transcriptStatus: 'no_speech',
    });
  }
  const {draft} = record;
  const appendedRecord = isSavedRecording(recording)
    ? appendToSavedDream(record, text, conflictCopyId)
    : {
        ...record,
        draft: draft && {...draft, fields: appendToBody(draft.fields, text)},
      };
  return updateRecording(appendedRecord, recordingId, {
    transcriptStatus: 'appended',
  });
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
