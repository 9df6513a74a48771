import {MAX_RECORDING_MS} from '@moonwake/contracts/limits';
import {createStore, type StoreApi} from 'zustand/vanilla';

import type {RecorderStatus} from '@/adapters/recorder/types';
import {METER_BAR_COUNT} from '@/constants/recording';
import {convertDbToLevel, hasSignal} from '@/utils/audioLevel';

const NO_SIGNAL_TIMEOUT_MS = 3000;

export type MeterState = {
  durationMs: number;
  lastSignalMs: number;
  /** The most recent levels, each 0..1, oldest first. */
  levels: number[];
  addSample: (status: RecorderStatus) => void;
  resetMeter: () => void;
};

export type MeterStore = StoreApi<MeterState>;

const INITIAL_READINGS = {
  durationMs: 0,
  lastSignalMs: 0,
  levels: new Array<number>(METER_BAR_COUNT).fill(0),
};

export function selectHasNoSignal({
  durationMs,
  lastSignalMs,
}: MeterState): boolean {
  return durationMs - lastSignalMs >= NO_SIGNAL_TIMEOUT_MS;
}

/** Separate from the recorder store, because it changes ten times a second. */
export function createMeterStore(): MeterStore {
  return createStore<MeterState>(set => ({
    ...INITIAL_READINGS,

    addSample: status =>
      set(state => {
        // The recorder reports a duration of 0 once it has stopped.
        const durationMs = Math.min(
          MAX_RECORDING_MS,
          Math.max(state.durationMs, Math.round(status.durationMs)),
        );
        return {
          durationMs,
          lastSignalMs: hasSignal(status.meteringDb)
            ? durationMs
            : state.lastSignalMs,
          levels: [
            ...state.levels.slice(1),
            convertDbToLevel(status.meteringDb),
          ],
        };
      }),

    resetMeter: () => set(INITIAL_READINGS),
  }));
}
