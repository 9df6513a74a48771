import {hasSavedDream} from '@/sync/record/record';
import type {DreamRecord} from '@/sync/record/types';

import {useRecord} from '../journal/useRecords';

type DreamDetail = {
  /** The conflict copy, if the dream itself was deleted on another device. */
  record?: DreamRecord;
  /** Set while the user has not acknowledged that their text went to a copy. */
  unseenCopyId?: string;
};

export function useDreamDetail(dreamId: string): DreamDetail {
  const original = useRecord(dreamId);
  const copy = useRecord(original?.lastCopyId ?? '');
  const savedCopy = copy && hasSavedDream(copy) ? copy : undefined;

  if (original && hasSavedDream(original)) {
    return {
      record: original,
      unseenCopyId: savedCopy?.notice ? savedCopy.id : undefined,
    };
  }
  return {record: savedCopy};
}
