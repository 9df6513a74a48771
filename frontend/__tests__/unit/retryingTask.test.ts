import {expect, it, vi} from 'vitest';

import {createRetryingTask} from '@/sync/queue/retryingTask';
import {RequestError} from '@/utils/requestError';

async function listDelays(error: Error, runCount: number) {
  const delays = [];
  const task = createRetryingTask(
    () => Promise.reject(error),
    (_callback, delayMs) => {
      delays.push(delayMs);
      return () => {};
    },
  );
  for (let index = 0; index < runCount; index += 1) {
    await task.runTask();
  }
  return delays;
}

it('doubles the retry delay up to one minute', async () => {
  expect(await listDelays(new RequestError('unreachable', ''), 8)).toEqual([
    1000, 2000, 4000, 8000, 16_000, 32_000, 60_000, 60_000,
  ]);
});

it('waits as long as a rate limit requires', async () => {
  expect(
    await listDelays(
      new RequestError('rate_limited', '', {retryAfterSeconds: 120}),
      1,
    ),
  ).toEqual([120_000]);
});

it('schedules no retry after a 401', async () => {
  expect(await listDelays(new RequestError('unauthenticated', ''), 1)).toEqual(
    [],
  );
});

it('runs once more for any number of requests during a run', async () => {
  const performTask = vi.fn(async () => 'done');
  const task = createRetryingTask(performTask, () => () => {});

  await Promise.all([task.runTask(), task.runTask(), task.runTask()]);

  expect(performTask).toHaveBeenCalledTimes(2);
});
