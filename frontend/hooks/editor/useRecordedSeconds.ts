import {useStore} from 'zustand';

import {useAccount} from '../useAccount';

/** Re-renders once a second, not on every meter sample. */
export function useRecordedSeconds(): number {
  return useStore(useAccount().meterStore, state =>
    Math.floor(state.durationMs / 1000),
  );
}
