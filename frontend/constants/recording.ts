export const RECORDING_BIT_RATE = 64_000;
export const METER_INTERVAL_MS = 100;
export const METER_BAR_COUNT = 44;
export const COUNTDOWN_MS = 30_000;
