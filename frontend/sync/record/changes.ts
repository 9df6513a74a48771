import {VISIBILITIES, type Visibility} from '@moonwake/contracts/dream';

import {getCurrentBaseline} from './record';
import {isAwaitingTranscript} from './recordings';
import type {Baseline, DreamFields, DreamRecord, PendingChanges} from './types';

type Edit = {
  conflictCopyId: string;
  /** Defaults to what the record shows now. */
  baseline?: Baseline;
  fields?: Partial<DreamFields>;
  removedAudioKeys?: string[];
  isDeletion?: boolean;
};

export function isWiderVisibility(
  visibility: Visibility,
  otherVisibility: Visibility,
): boolean {
  return (
    VISIBILITIES.indexOf(visibility) > VISIBILITIES.indexOf(otherVisibility)
  );
}

/** An edit that continues from pending text keeps that text's baseline. */
function mergeBaselines(
  {baseline, fields}: PendingChanges,
  editBaseline: Baseline,
): Baseline {
  return {
    revision: baseline.revision,
    title:
      fields.title === editBaseline.title ? baseline.title : editBaseline.title,
    body: fields.body === editBaseline.body ? baseline.body : editBaseline.body,
    visibility: isWiderVisibility(editBaseline.visibility, baseline.visibility)
      ? baseline.visibility
      : editBaseline.visibility,
  };
}

/** Adds `edit` to the record's pending changes. */
export function applyEdit(record: DreamRecord, edit: Edit): DreamRecord {
  const {changes} = record;
  const baseline = edit.baseline ?? getCurrentBaseline(record);
  return {
    ...record,
    rejection: null,
    changes: {
      baseline: changes ? mergeBaselines(changes, baseline) : baseline,
      fields: {...changes?.fields, ...edit.fields},
      removedAudioKeys: [
        ...(changes?.removedAudioKeys ?? []),
        ...(edit.removedAudioKeys ?? []),
      ],
      isDeletion: edit.isDeletion ?? changes?.isDeletion ?? false,
      conflictCopyId: edit.conflictCopyId,
    },
  };
}

/** Sets `changes` to null once nothing remains to be sent. */
export function clearEmptyChanges(record: DreamRecord): DreamRecord {
  const {changes, operation, localRecordings} = record;
  const isEmpty =
    changes !== null &&
    operation === null &&
    !changes.isDeletion &&
    Object.keys(changes.fields).length === 0 &&
    changes.removedAudioKeys.length === 0 &&
    !localRecordings.some(
      recording =>
        recording.stage === 'saved' ||
        (recording.stage === 'synced' && isAwaitingTranscript(recording)),
    );
  return isEmpty ? {...record, changes: null, rejection: null} : record;
}
