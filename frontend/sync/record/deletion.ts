import {applyEdit} from './changes';
import {discardDraft} from './drafts';
import {createEmptyRecord} from './record';
import type {DreamRecord} from './types';

export function requestDeletion(
  record: DreamRecord,
  conflictCopyId: string,
): DreamRecord {
  const mayExistOnServer =
    (record.snapshot !== null || record.operation !== null) &&
    !record.isDeletedOnServer;
  return mayExistOnServer
    ? applyEdit(discardDraft(record, conflictCopyId), {
        conflictCopyId,
        isDeletion: true,
        // Journal shows the draft, which hides any text pulled since it began.
        baseline: record.draft?.baseline,
      })
    : completeDeletion(record);
}

/** The flag stays in memory, so a response still in flight cannot restore the dream. */
export function completeDeletion({id}: DreamRecord): DreamRecord {
  return {...createEmptyRecord(id), isDeletedOnServer: true};
}
