import {expect, it} from 'vitest';

import {runJob} from '../src/jobs/runJob';
import {
  createUserWithDream,
  getBody,
  getUsedCount,
  requestAnalysis,
  requestMedia,
  sendConcurrently,
} from './support/generation';
import {server, setServerTime, setUpTestServer} from './support/testServer';

// Without a worker, every accepted job stays queued.
setUpTestServer({hasWorker: false});

it.each([
  ['media', requestMedia],
  ['analyses', requestAnalysis],
])('times out queued %s at 10 minutes', async (resource, sendJobRequest) => {
  const {user, dream} = await createUserWithDream();
  setServerTime('2026-12-20T10:00:00Z');
  const url = `/${resource}/${(await sendJobRequest(user, dream)).body.id}`;

  setServerTime('2026-12-20T10:09:59Z');
  expect((await getBody(user, url)).status).toBe('queued');
  setServerTime('2026-12-20T10:10:00Z');
  expect(await getBody(user, url)).toMatchObject({
    status: 'failed',
    error: 'Timed out',
  });
});

it('refunds once when concurrent reads time out the same job', async () => {
  setServerTime('2026-12-20T10:00:00Z');
  const {user, dream} = await createUserWithDream({usage: {images: 7}});
  const {id} = (await requestMedia(user, dream)).body;
  setServerTime('2026-12-20T10:11:00Z');

  await sendConcurrently(10, () => getBody(user, `/media/${id}`));

  expect(await getUsedCount(user)).toBe(7);
});

it('refunds the charged month when a job fails in the next month', async () => {
  setServerTime('2026-11-30T23:55:00Z');
  const {user, dream} = await createUserWithDream();
  await requestMedia(user, dream);
  setServerTime('2026-12-01T00:01:00Z');
  await requestMedia(user, dream);
  setServerTime('2026-12-01T00:06:00Z');

  await runJob(server.dependencies, 'expire-jobs', {});

  expect(await getUsedCount(user)).toBe(1);
  setServerTime('2026-11-30T23:59:00Z');
  expect(await getUsedCount(user)).toBe(0);
});
