import {applyEdit} from './changes';
import {discardDraft} from './drafts';
import {createEmptyRecord, getCurrentBaseline} from './record';
import type {Baseline, DreamRecord} from './types';

/** Journal shows the draft, which hides any text pulled since it began. */
function getShownBaseline(record: DreamRecord): Baseline {
  const baseline = getCurrentBaseline(record);
  const {title, body} = record.draft?.baseline ?? baseline;
  return {...baseline, title, body};
}

export function requestDeletion(
  record: DreamRecord,
  conflictCopyId: string,
): DreamRecord {
  const mayExistOnServer =
    (record.snapshot !== null || record.operation !== null) &&
    !record.isDeletedOnServer;
  return mayExistOnServer
    ? applyEdit(discardDraft(record), {
        conflictCopyId,
        isDeletion: true,
        baseline: getShownBaseline(record),
      })
    : completeDeletion(record);
}

/** The flag stays in memory, so a response still in flight cannot restore the dream. */
export function completeDeletion({id}: DreamRecord): DreamRecord {
  return {...createEmptyRecord(id), isDeletedOnServer: true};
}
