import {
  collapseWhitespace,
  removeUnstorableCharacters,
} from '@moonwake/contracts/text';

import {getLastNightDate} from '@/utils/dates';

import {applyEdit, clearEmptyChanges} from './changes';
import {getChangedFields, getCurrentBaseline, getSavedFields} from './record';
import {
  isRemovedInDraft,
  isSavedRecording,
  listSavedRecordings,
  removeRecording,
} from './recordings';
import type {DreamFields, DreamRecord, Recording} from './types';

/** Starts a draft of the saved dream, or of a new one, unless a draft exists. */
export function openDraft(record: DreamRecord, now: Date): DreamRecord {
  if (record.draft) {
    return record;
  }
  const savedFields = getSavedFields(record);
  const fields = {
    ...savedFields,
    dreamDate: savedFields.dreamDate || getLastNightDate(now),
  };
  return {
    ...record,
    createdAt: record.createdAt || now.toISOString(),
    draft: {
      baseline: getCurrentBaseline(record),
      initialFields: fields,
      fields,
      removedRecordingIds: [],
    },
  };
}

/** Does nothing without a draft, so a late autosave cannot recreate one. */
export function editDraft(
  record: DreamRecord,
  fields: Partial<DreamFields>,
): DreamRecord {
  const {draft} = record;
  return draft
    ? {...record, draft: {...draft, fields: {...draft.fields, ...fields}}}
    : record;
}

/** A saved recording is only marked, so that discarding the draft restores it. */
export function removeDraftRecording(
  record: DreamRecord,
  recordingId: string,
): DreamRecord {
  const {draft} = record;
  if (!draft) {
    return record;
  }
  return listSavedRecordings(record).some(({id}) => id === recordingId)
    ? {
        ...record,
        draft: {
          ...draft,
          removedRecordingIds: [...draft.removedRecordingIds, recordingId],
        },
      }
    : removeRecording(record, recordingId);
}

function normalizeFields(fields: DreamFields): DreamFields {
  return {
    ...fields,
    title:
      collapseWhitespace(removeUnstorableCharacters(fields.title ?? '')) ||
      null,
    body: removeUnstorableCharacters(fields.body).trim(),
  };
}

function markRecordingSaved(recording: Recording): Recording {
  return recording.stage === 'draft'
    ? {...recording, stage: 'saved'}
    : recording;
}

/** Converts the draft to pending changes. */
export function saveDraft(
  record: DreamRecord,
  conflictCopyId: string,
): DreamRecord {
  const {draft} = record;
  if (!draft) {
    return record;
  }
  const isRemoved = (recording: Recording): boolean =>
    isRemovedInDraft(record, recording);
  const fields = normalizeFields(draft.fields);
  const savedRecord = applyEdit(record, {
    conflictCopyId,
    baseline: draft.baseline,
    fields: record.snapshot
      ? getChangedFields(draft.initialFields, fields)
      : fields,
    removedAudioKeys: listSavedRecordings(record)
      .filter(isRemoved)
      .flatMap(({audioKey}) => audioKey ?? []),
  });
  return clearEmptyChanges({
    ...savedRecord,
    draft: null,
    localRecordings: record.localRecordings
      .filter(recording => !isRemoved(recording))
      .map(markRecordingSaved),
  });
}

export function discardDraft(record: DreamRecord): DreamRecord {
  return record.draft
    ? {
        ...record,
        draft: null,
        localRecordings: record.localRecordings.filter(isSavedRecording),
      }
    : record;
}
