import {randomUUID} from 'node:crypto';
import {expect, it} from 'vitest';

import {
  createUserWithDream,
  getBody,
  getUsedCount,
  requestAnalysis,
  requestMedia,
  sendConcurrently,
} from './support/generation';
import {insertReadyMedia} from './support/media';
import {
  createErrorMatcher,
  sendRequest,
  server,
  setServerTime,
  setUpTestServer,
} from './support/testServer';

// Without a worker, every accepted job stays queued.
setUpTestServer({hasWorker: false});

it.each([
  ['free', 'image', 'images', 20],
  ['premium', 'image', 'images', 100],
  ['ultra', 'video', 'videos', 2],
])(
  'refuses a %s user another %s at the limit',
  async (tier, kind, quota, limit) => {
    setServerTime('2026-12-20T10:00:00Z');
    const {user, dream} = await createUserWithDream({
      tier,
      usage: {[quota]: limit},
    });

    expect(await requestMedia(user, dream, {kind})).toMatchObject(
      createErrorMatcher(402, 'quota_exceeded', {
        limit,
        usedCount: limit,
        resetsAt: '2027-01-01T00:00:00.000Z',
      }),
    );
  },
);

it.each([
  ['free', 'video'],
  ['premium', 'video'],
  ['free', 'face_image'],
])('requires a higher tier than %s for a %s', async (tier, kind) => {
  const {user, dream} = await createUserWithDream({tier});

  expect(await requestMedia(user, dream, {kind})).toMatchObject(
    createErrorMatcher(402, 'tier_required'),
  );
});

it('includes a queued item in the next pull', async () => {
  const {user, dream} = await createUserWithDream();
  const {cursor} = await getBody(user, '/dreams');

  await requestMedia(user, dream);

  expect((await getBody(user, `/dreams?cursor=${cursor}`)).items).toMatchObject(
    [{media: [{status: 'queued'}]}],
  );
});

it('sets no image limit for an ultra user', async () => {
  const {user, dream} = await createUserWithDream({
    tier: 'ultra',
    usage: {images: 5000},
  });

  expect((await requestMedia(user, dream)).status).toBe(202);
});

it('resets the quota on the 1st at 00:00 UTC', async () => {
  setServerTime('2026-11-30T23:59:59Z');
  const {user, dream} = await createUserWithDream({usage: {images: 20}});

  setServerTime('2026-12-01T00:00:00Z');

  expect((await requestMedia(user, dream)).status).toBe(202);
});

it.each([
  ['images', 20, requestMedia],
  ['coach', 3, requestAnalysis],
])(
  'accepts one of 50 concurrent requests for the last of the %s quota',
  async (quota, limit, sendJobRequest) => {
    const {user, dream} = await createUserWithDream({
      usage: {[quota]: limit - 1},
    });

    const responses = await sendConcurrently(50, () =>
      sendJobRequest(user, dream),
    );

    expect(responses.map(({status}) => status).sort()).toEqual([
      202,
      ...Array(49).fill(402),
    ]);
    expect(await getUsedCount(user, quota)).toBe(limit);
  },
);

it.each([
  ['images', requestMedia],
  ['coach', requestAnalysis],
])(
  'charges the %s quota once for a repeated id',
  async (quota, sendJobRequest) => {
    const {user, dream} = await createUserWithDream();
    const id = randomUUID();

    const responses = await sendConcurrently(5, () =>
      sendJobRequest(user, dream, {id}),
    );

    expect(responses.map(({body}) => body.id)).toEqual(Array(5).fill(id));
    expect(await getUsedCount(user, quota)).toBe(1);
  },
);

it("charges nothing for the id of another user's item", async () => {
  const other = await createUserWithDream();
  const {id} = (await requestMedia(other.user, other.dream)).body;
  const {user, dream} = await createUserWithDream();

  expect((await requestMedia(user, dream, {id})).status).toBe(404);
  expect(await getUsedCount(user)).toBe(0);
});

it('counts media and analyses towards the limit of 3 jobs', async () => {
  const {user, dream} = await createUserWithDream();
  await sendConcurrently(2, () => requestMedia(user, dream));
  await requestAnalysis(user, dream);

  expect(await requestMedia(user, dream)).toMatchObject(
    createErrorMatcher(429, 'too_many_jobs'),
  );
});

it('neither counts nor times out a running recap', async () => {
  const {user, dream} = await createUserWithDream();
  const recap = await insertReadyMedia(dream, {
    kind: 'recap',
    dreamId: null,
    status: 'running',
    createdAt: new Date(0),
  });

  await sendConcurrently(3, () => requestMedia(user, dream));

  expect(await getUsedCount(user)).toBe(3);
  expect((await getBody(user, `/media/${recap.id}`)).status).toBe('running');
});

it.each([
  ['refuse', 422, 'safety_refused'],
  ['fail', 503, 'capability_unavailable'],
])(
  'creates no job when the safety checker is set to %s',
  async (mode, status, code) => {
    const {user, dream} = await createUserWithDream();
    server.fakes.safety.setMode(mode);

    expect(await requestMedia(user, dream)).toMatchObject(
      createErrorMatcher(status, code),
    );
    expect((await getBody(user, `/dreams/${dream.id}`)).media).toEqual([]);
    expect(await getUsedCount(user)).toBe(0);
  },
);

it('checks the quota before safety', async () => {
  const {user, dream} = await createUserWithDream({usage: {images: 20}});
  server.fakes.safety.setMode('refuse');

  expect((await requestMedia(user, dream)).status).toBe(402);
});

it.each(['imageGenerator', 'safetyChecker'])(
  'returns 503 when %s is not configured',
  async adapterName => {
    const {user, dream} = await createUserWithDream();
    server.dependencies[adapterName] = null;

    expect(await requestMedia(user, dream)).toMatchObject(
      createErrorMatcher(503, 'capability_unavailable'),
    );
  },
);

it.each([{kind: 'recap'}, {style: 'cubist'}, {id: 'not-a-uuid'}])(
  'rejects the request %o',
  async fields => {
    const {user, dream} = await createUserWithDream();

    expect(await requestMedia(user, dream, fields)).toMatchObject(
      createErrorMatcher(400, 'validation_failed'),
    );
  },
);

it('refunds the unfinished jobs of a deleted dream', async () => {
  const {user, dream} = await createUserWithDream();
  await requestMedia(user, dream);
  await requestAnalysis(user, dream);

  await sendRequest(user, 'DELETE', `/dreams/${dream.id}`);

  expect(await getBody(user, '/me/usage')).toMatchObject({
    images: {usedCount: 0},
    coach: {usedCount: 0},
  });
});
