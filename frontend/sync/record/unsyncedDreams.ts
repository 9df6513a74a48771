import {getSavedFields, hasModifiedDraft, hasSavedDream} from './record';
import type {DreamFields, DreamRecord} from './types';

type UnsyncedDream = DreamFields & {
  id: string;
  createdAt: string;
  isDraft: boolean;
};

/** Lists the text that exists on this device only. A dream can have a saved edit and a draft. */
export function listUnsyncedDreams(records: DreamRecord[]): UnsyncedDream[] {
  const dreams: UnsyncedDream[] = [];
  for (const record of records) {
    const {id, createdAt, changes, draft} = record;
    if (changes && hasSavedDream(record)) {
      dreams.push({id, createdAt, isDraft: false, ...getSavedFields(record)});
    }
    if (draft && hasModifiedDraft(record)) {
      dreams.push({id, createdAt, isDraft: true, ...draft.fields});
    }
  }
  return dreams;
}
