const METER_FLOOR_DB = -60;
/** What both platforms report for digital silence or a busy microphone. */
const NO_SIGNAL_DB = -160;

/** Maps a meter reading to 0..1. Readings can be absent, NaN or above 0. */
export function convertDbToLevel(meteringDb: number | undefined): number {
  if (meteringDb === undefined || Number.isNaN(meteringDb)) {
    return 0;
  }
  return Math.min(1, Math.max(0, 1 - meteringDb / METER_FLOOR_DB));
}

export function hasSignal(meteringDb: number | undefined): boolean {
  return meteringDb !== undefined && meteringDb > NO_SIGNAL_DB;
}
