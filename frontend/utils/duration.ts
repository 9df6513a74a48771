import {MAX_RECORDING_MS} from '@moonwake/contracts/limits';

import {RECORDING_BIT_RATE} from '@/constants/recording';

export function formatDuration(durationMs: number): string {
  const totalSeconds = Math.floor(durationMs / 1000);
  const seconds = String(totalSeconds % 60).padStart(2, '0');
  return `${Math.floor(totalSeconds / 60)}:${seconds}`;
}

/** For a recording whose end the app did not observe. */
export function estimateDurationMs(byteCount: number): number {
  return Math.min(
    MAX_RECORDING_MS,
    Math.round((byteCount * 8 * 1000) / RECORDING_BIT_RATE),
  );
}
