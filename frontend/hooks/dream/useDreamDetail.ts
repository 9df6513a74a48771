import {useEffect} from 'react';

import {hasSavedDream} from '@/sync/record/record';
import type {DreamRecord} from '@/sync/record/types';

import {useRecord} from '../journal/useRecords';
import {useAccount} from '../useAccount';

type DreamDetail = {
  /** The conflict copy, if the dream itself was deleted on another device. */
  record?: DreamRecord;
  /** Set while the user has not acknowledged that their text went to a copy. */
  unseenCopyId?: string;
};

export function useDreamDetail(dreamId: string): DreamDetail {
  const {journal} = useAccount();
  // Another device may have edited or shared the dream since the last pull.
  useEffect(() => void journal.pullRecords(), [journal]);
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
