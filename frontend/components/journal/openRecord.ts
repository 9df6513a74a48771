import {hasSavedDream} from '@/sync/record/record';
import type {DreamRecord} from '@/sync/record/types';
import {openDream, openEditor} from '@/utils/navigation';

/** A draft that was never saved has no Dream Detail, so it opens in the editor. */
export function openRecord(record: DreamRecord): void {
  if (hasSavedDream(record)) {
    openDream(record.id);
  } else {
    openEditor(record.id);
  }
}
