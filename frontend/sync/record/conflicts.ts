import type {Dream} from '@moonwake/contracts/dream';

import {applyEdit, clearEmptyChanges, isWiderVisibility} from './changes';
import {completeDeletion} from './deletion';
import {createEmptyRecord, getChangedFields, getSavedFields} from './record';
import {isSavedRecording, listSavedRecordings} from './recordings';
import type {DreamRecord, PendingChanges} from './types';

const TEXT_FIELD_NAMES = ['title', 'body'] as const;

/** True if the server's dream is no longer the one that the changes were made to. */
export function hasConflict({
  snapshot,
  changes,
  isDeletedOnServer,
}: DreamRecord): boolean {
  if (!changes) {
    return false;
  }
  // The revisions alone can match by coincidence, because the server
  // acknowledges an update with equal values at any revision.
  return (
    isDeletedOnServer ||
    (snapshot !== null &&
      (['revision', 'visibility', ...TEXT_FIELD_NAMES] as const).some(
        name => snapshot[name] !== changes.baseline[name],
      ))
  );
}

function canReapplyText(
  {baseline, fields}: PendingChanges,
  snapshot: Dream,
): boolean {
  return TEXT_FIELD_NAMES.filter(
    name => name in fields && fields[name] !== snapshot[name],
  ).every(
    name =>
      snapshot[name] === baseline[name] &&
      !isWiderVisibility(snapshot.visibility, baseline.visibility),
  );
}

/** True if reapplying the changes would overwrite, publish or lose text. */
export function needsConflictCopy({
  snapshot,
  changes,
  isDeletedOnServer,
}: DreamRecord): boolean {
  if (!changes || changes.isDeletion) {
    return false;
  }
  return (
    isDeletedOnServer ||
    (snapshot !== null && !canReapplyText(changes, snapshot))
  );
}

/** Returns a new private dream, `copyId`, with everything that `record` shows. */
export function createConflictCopy(
  record: DreamRecord,
  copyId: string,
  conflictCopyId: string,
): DreamRecord {
  const copy: DreamRecord = {
    ...createEmptyRecord(copyId),
    createdAt: record.createdAt,
    localRecordings: listSavedRecordings(record).map(recording => ({
      ...recording,
      stage: 'saved',
    })),
    notice: 'conflict_copy',
  };
  return applyEdit(copy, {conflictCopyId, fields: getSavedFields(record)});
}

/** Removes from `record` the changes that its conflict copy now holds. */
export function removeCopiedChanges(
  record: DreamRecord,
  copyId: string,
): DreamRecord {
  const {changes} = record;
  // An edit made since the copy was written has replaced `conflictCopyId`.
  if (changes?.conflictCopyId !== copyId) {
    return record;
  }
  if (record.isDeletedOnServer) {
    return {
      ...record,
      lastCopyId: copyId,
      changes: null,
      localRecordings: record.localRecordings.filter(
        recording => !isSavedRecording(recording),
      ),
    };
  }
  const {title, body, ...otherFields} = changes.fields;
  return {
    ...record,
    lastCopyId: copyId,
    changes: {...changes, fields: otherFields},
  };
}

/** Resolves a conflict that needs no copy by reapplying the changes to the snapshot. */
export function rebaseChanges(record: DreamRecord): DreamRecord {
  const {snapshot, changes} = record;
  if (record.isDeletedOnServer) {
    return completeDeletion(record);
  }
  if (!snapshot || !changes) {
    return record;
  }
  if (changes.isDeletion) {
    return {
      ...record,
      changes: {...changes, isDeletion: false},
      notice: 'deletion_dropped',
    };
  }
  const {revision, title, body, visibility} = snapshot;
  return clearEmptyChanges({
    ...record,
    changes: {
      ...changes,
      baseline: {revision, title, body, visibility},
      fields: getChangedFields(snapshot, changes.fields),
    },
  });
}
