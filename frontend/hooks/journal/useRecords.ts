import {useIsFocused} from 'expo-router';
import {useLayoutEffect, useState, useSyncExternalStore} from 'react';
import {useStore} from 'zustand';

import type {DreamRecord} from '@/sync/record/types';
import type {LoadState} from '@/sync/storage/recordLoader';

import {useAccount} from '../useAccount';

/** Updates only while the screen is focused, so typing in the editor sorts nothing. */
export function useListedRecords(): DreamRecord[] {
  const {index} = useAccount().journal;
  const isFocused = useIsFocused();
  const [records, setRecords] = useState(index.getListedRecords);

  useLayoutEffect(() => {
    if (!isFocused) {
      return;
    }
    const readRecords = (): void => setRecords(index.getListedRecords());
    readRecords();
    return index.subscribe(readRecords);
  }, [index, isFocused]);

  return records;
}

export function useRecord(recordId: string): DreamRecord | undefined {
  const {index} = useAccount().journal;
  return useSyncExternalStore(index.subscribe, () =>
    index.findRecord(recordId),
  );
}

export function useLoadState(): LoadState {
  return useStore(useAccount().journal.loadStore);
}
