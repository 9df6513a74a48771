import {RATING_NAMES} from '@moonwake/contracts/dream';

import type {Baseline, DreamFields, DreamRecord} from './types';

const FIELD_NAMES = [
  'title',
  'body',
  'dreamDate',
  'tags',
  ...RATING_NAMES,
] as const;

const EMPTY_FIELDS: DreamFields = {
  title: null,
  body: '',
  dreamDate: '',
  tags: [],
  mood: null,
  sleepQuality: null,
  vividness: null,
  intensity: null,
};

export function createEmptyRecord(id: string): DreamRecord {
  return {
    id,
    createdAt: '',
    snapshot: null,
    isDeletedOnServer: false,
    changes: null,
    operation: null,
    draft: null,
    localRecordings: [],
    rejection: null,
    notice: null,
    lastCopyId: null,
  };
}

/** Returns the values in `fields` that differ from those in `previousFields`. */
export function getChangedFields(
  previousFields: Partial<DreamFields>,
  fields: Partial<DreamFields>,
): Partial<DreamFields> {
  const changedNames = FIELD_NAMES.filter(
    name =>
      name in fields &&
      JSON.stringify(fields[name]) !== JSON.stringify(previousFields[name]),
  );
  return Object.fromEntries(changedNames.map(name => [name, fields[name]]));
}

/** Returns the snapshot's fields with the pending changes applied. */
export function getSavedFields({snapshot, changes}: DreamRecord): DreamFields {
  const {
    title,
    body,
    dreamDate,
    tags,
    mood,
    sleepQuality,
    vividness,
    intensity,
  } = snapshot ?? EMPTY_FIELDS;
  return {
    title,
    body,
    dreamDate,
    tags,
    mood,
    sleepQuality,
    vividness,
    intensity,
    ...changes?.fields,
  };
}

/** Returns the fields that lists show: the draft's, if there is one. */
export function getLatestFields(record: DreamRecord): DreamFields {
  return record.draft?.fields ?? getSavedFields(record);
}

/** Equals `getLatestFields(record).dreamDate`, without the allocation. */
export function getDreamDate({draft, changes, snapshot}: DreamRecord): string {
  return (
    draft?.fields.dreamDate ??
    changes?.fields.dreamDate ??
    snapshot?.dreamDate ??
    ''
  );
}

export function getCurrentBaseline(record: DreamRecord): Baseline {
  const {title, body} = getSavedFields(record);
  return {
    title,
    body,
    revision: record.snapshot?.revision ?? 0,
    visibility: record.snapshot?.visibility ?? 'private',
  };
}

export function hasSavedDream({
  snapshot,
  changes,
  isDeletedOnServer,
}: DreamRecord): boolean {
  return changes
    ? !changes.isDeletion
    : snapshot !== null && !isDeletedOnServer;
}

export function hasModifiedDraft({
  draft,
  localRecordings,
}: DreamRecord): boolean {
  return (
    draft !== null &&
    (Object.keys(getChangedFields(draft.initialFields, draft.fields)).length >
      0 ||
      draft.removedRecordingIds.length > 0 ||
      localRecordings.some(
        ({stage}) => stage === 'recording' || stage === 'draft',
      ))
  );
}

/** True if the record holds anything that exists on this device only. */
export function hasUnsyncedData(record: DreamRecord): boolean {
  return record.changes !== null || hasModifiedDraft(record);
}

export function isListedRecord(record: DreamRecord): boolean {
  return hasSavedDream(record) || hasModifiedDraft(record);
}

/** An empty record is removed from storage. */
export function isEmptyRecord(record: DreamRecord): boolean {
  return !hasSavedDream(record) && !hasUnsyncedData(record);
}
