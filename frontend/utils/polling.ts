const MIN_POLL_DELAY_MS = 400;
const MAX_POLL_DELAY_MS = 5000;
const POLL_DELAY_FACTOR = 1.15;

type PolledQuery = {state: {dataUpdateCount: number; errorUpdateCount: number}};

/** A `refetchInterval` that grows with the number of requests made. */
export function getPollDelayMs({state}: PolledQuery): number {
  const requestCount = state.dataUpdateCount + state.errorUpdateCount;
  return Math.min(
    MAX_POLL_DELAY_MS,
    MIN_POLL_DELAY_MS * POLL_DELAY_FACTOR ** requestCount,
  );
}
