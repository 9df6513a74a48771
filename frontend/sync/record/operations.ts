import type {Dream, DreamRecording} from '@moonwake/contracts/dream';

import {clearEmptyChanges} from './changes';
import {getChangedFields, getSavedFields} from './record';
import {listSavedRecordings} from './recordings';
import {applySnapshot} from './snapshots';
import type {DreamRecord, Operation, PendingChanges, Rejection} from './types';

function listUploadedRecordings(record: DreamRecord): DreamRecording[] {
  return listSavedRecordings(record).flatMap(({audioKey, durationMs}) =>
    audioKey ? {audioKey, durationMs} : [],
  );
}

function createOperation(
  record: DreamRecord,
  changes: PendingChanges,
): Operation {
  const baseRevision = changes.baseline.revision;
  if (changes.isDeletion) {
    return {type: 'delete', baseRevision};
  }
  const recordings = listUploadedRecordings(record);
  if (!record.snapshot) {
    return {
      type: 'create',
      request: {
        ...getSavedFields(record),
        id: record.id,
        createdAt: record.createdAt,
        inputMode: recordings.length > 0 ? 'voice' : 'text',
        recordings,
      },
    };
  }
  const hasRecordingChanges =
    changes.removedAudioKeys.length > 0 ||
    record.localRecordings.some(({stage}) => stage === 'saved');
  return {
    type: 'update',
    request: {
      ...changes.fields,
      ...(hasRecordingChanges && {recordings}),
      baseRevision,
    },
  };
}

/** Freezes the pending changes as the next request. */
export function prepareOperation(record: DreamRecord): DreamRecord {
  return record.changes
    ? {...record, operation: createOperation(record, record.changes)}
    : record;
}

/** Removes what the operation delivered. Later edits remain as pending changes. */
export function acknowledgeOperation(
  record: DreamRecord,
  dream: Dream,
): DreamRecord {
  const {operation, changes} = record;
  if (!changes || !operation || operation.type === 'delete') {
    return record;
  }
  const {baseline} = changes;
  const {title = baseline.title, body = baseline.body} = operation.request;
  const baseRevision =
    operation.type === 'create' ? 0 : operation.request.baseRevision;
  return clearEmptyChanges({
    ...applySnapshot(record, dream),
    operation: null,
    changes: {
      ...changes,
      baseline: {
        ...baseline,
        title,
        body,
        // A later revision in `dream` holds edits that the user has not seen.
        // An update with equal values does not increment the revision.
        revision: Math.min(baseRevision + 1, dream.revision),
      },
      fields: getChangedFields(operation.request, changes.fields),
      removedAudioKeys: changes.removedAudioKeys.filter(removedKey =>
        dream.recordings.some(({audioKey}) => audioKey === removedKey),
      ),
    },
  });
}

/** Discards the operation and keeps the changes until the user edits or retries. */
export function rejectChanges(
  record: DreamRecord,
  rejection: Rejection,
): DreamRecord {
  const {changes, operation} = record;
  // A deletion requested in the meantime makes the refusal irrelevant.
  if (changes?.isDeletion && operation?.type !== 'delete') {
    return {...record, operation: null};
  }
  return {
    ...record,
    operation: null,
    changes: changes && {...changes, isDeletion: false},
    rejection,
  };
}
