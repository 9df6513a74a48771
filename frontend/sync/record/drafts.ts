import {
  collapseWhitespace,
  removeUnstorableCharacters,
} from '@moonwake/contracts/text';

import {getLastNightDate} from '@/utils/dates';

import {applyEdit, clearEmptyChanges} from './changes';
import {getChangedFields, getCurrentBaseline, getSavedFields} from './record';
import {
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
  return {
    ...recording,
    stage: recording.stage === 'draft' ? 'saved' : recording.stage,
    transcriptStatus:
      recording.transcriptStatus === 'in_draft'
        ? 'appended'
        : recording.transcriptStatus,
  };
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
  const isRemoved = ({id}: Recording): boolean =>
    draft.removedRecordingIds.includes(id);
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

/** A saved recording's transcript that went into the draft is appended again. */
export function discardDraft(
  record: DreamRecord,
  conflictCopyId: string,
): DreamRecord {
  const {draft} = record;
  if (!draft) {
    return record;
  }
  const savedRecordings = record.localRecordings.filter(isSavedRecording);
  const isInDraft = ({transcriptStatus}: Recording): boolean =>
    transcriptStatus === 'in_draft';
  const restoredRecord: DreamRecord = {
    ...record,
    draft: null,
    localRecordings: savedRecordings.map(recording =>
      isInDraft(recording)
        ? {...recording, transcriptStatus: 'pending'}
        : recording,
    ),
  };
  return savedRecordings.some(isInDraft)
    ? applyEdit(restoredRecord, {conflictCopyId, baseline: draft.baseline})
    : restoredRecord;
}
