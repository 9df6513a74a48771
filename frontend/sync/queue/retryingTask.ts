import {getRetryAfterMs, hasErrorCode} from '@/utils/requestError';

const MIN_POLL_DELAY_MS = 100;
const MAX_POLL_DELAY_MS = 1000;
const POLL_DELAY_STEP_MS = 1;
const MIN_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 60_000;

/** `poll` runs the task again soon. `retry`, like a rejection, uses backoff. */
export type TaskOutcome = 'done' | 'poll' | 'retry';

/** Calls `callback` after `delayMs` and returns a function that cancels it. */
export type ScheduleTimer = (
  callback: () => void,
  delayMs: number,
) => () => void;

export type RetryingTask = {
  /** Runs the task now, or again after the current run. Never rejects. */
  runTask: () => Promise<void>;
  stopTask: () => void;
};

export const scheduleTimeout: ScheduleTimer = (callback, delayMs) => {
  const timer = setTimeout(callback, delayMs);
  return () => clearTimeout(timer);
};

export function createRetryingTask(
  performTask: () => Promise<TaskOutcome>,
  scheduleTimer: ScheduleTimer,
): RetryingTask {
  let currentRun: Promise<void> | null = null;
  let cancelTimer: (() => void) | undefined;
  let isRerunRequested = false;
  let isStopped = false;
  let pollCount = 0;
  let failureCount = 0;

  /** Resolves to the delay before the next attempt, or null if there is none. */
  async function attemptTask(): Promise<number | null> {
    let retryAfterMs = 0;
    const outcome = await performTask().catch((error: unknown): TaskOutcome => {
      retryAfterMs = getRetryAfterMs(error);
      // The next sign-in to this account creates a new queue.
      return hasErrorCode(error, 'unauthenticated') ? 'done' : 'retry';
    });
    switch (outcome) {
      case 'done':
        pollCount = 0;
        failureCount = 0;
        return null;
      case 'poll':
        pollCount += 1;
        return Math.min(
          MAX_POLL_DELAY_MS,
          MIN_POLL_DELAY_MS + pollCount * POLL_DELAY_STEP_MS,
        );
      case 'retry':
        failureCount += 1;
        return Math.max(
          retryAfterMs,
          Math.min(
            MAX_RETRY_DELAY_MS,
            MIN_RETRY_DELAY_MS * 2 ** (failureCount - 1),
          ),
        );
    }
  }

  async function runUntilIdle(): Promise<void> {
    let delayMs: number | null;
    do {
      isRerunRequested = false;
      delayMs = await attemptTask();
    } while (isRerunRequested && !isStopped);
    currentRun = null;
    if (delayMs !== null && !isStopped) {
      cancelTimer = scheduleTimer(() => void runTask(), delayMs);
    }
  }

  async function runTask(): Promise<void> {
    if (isStopped) {
      return;
    }
    cancelTimer?.();
    isRerunRequested = true;
    currentRun ??= runUntilIdle();
    await currentRun;
  }

  return {
    runTask,
    stopTask() {
      isStopped = true;
      cancelTimer?.();
    },
  };
}
