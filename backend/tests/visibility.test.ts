import {beforeEach, expect, it} from 'vitest';

import {createTestDream, createTestUser} from './support/factories';
import {getPost, setVisibility} from './support/social';
import {
  createErrorMatcher,
  sendRequest,
  setServerTime,
  setUpTestServer,
} from './support/testServer';

const TIMES = ['01', '02', '03'].map(day => `2026-04-${day}T00:00:00.000Z`);

setUpTestServer({hasWorker: false});

let user, dream;

beforeEach(async () => {
  user = await createTestUser();
  dream = await createTestDream(user);
});

it('delivers the new visibility and revision in the next pull', async () => {
  await setVisibility(user, dream, 'friends');

  const {body} = await sendRequest(
    user,
    'GET',
    `/dreams?cursor=${dream.changeSequence}`,
  );
  expect(body.items).toMatchObject([{visibility: 'friends', revision: 2}]);
});

it('refuses to widen the audience from a stale revision', async () => {
  await sendRequest(user, 'PATCH', `/dreams/${dream.id}`, {
    baseRevision: 1,
    body: 'Text that the other device has not seen.',
  });

  expect(await setVisibility(user, dream, 'public', 1)).toMatchObject(
    createErrorMatcher(409, 'revision_conflict', {
      dream: {visibility: 'private'},
    }),
  );
});

it('narrows the audience from a stale revision', async () => {
  await setVisibility(user, dream, 'public');

  expect((await setVisibility(user, dream, 'private', 1)).body.visibility).toBe(
    'private',
  );
});

it('accepts a repeated request without another revision', async () => {
  await setVisibility(user, dream, 'public', 1);

  expect((await setVisibility(user, dream, 'public', 1)).body.revision).toBe(2);
});

it("returns 404 for another user's dream", async () => {
  expect(
    (await setVisibility(await createTestUser(), dream, 'public')).status,
  ).toBe(404);
});

it('returns 410 for a deleted dream', async () => {
  await sendRequest(user, 'DELETE', `/dreams/${dream.id}`);

  expect((await setVisibility(user, dream, 'public')).status).toBe(410);
});

it.each([
  [['friends', 'private', 'friends'], TIMES[0]],
  [['public', 'private', 'public'], TIMES[0]],
  [['public', 'friends', 'public'], TIMES[0]],
  [['friends', 'public', 'friends'], TIMES[1]],
])('after %j has publishedAt=%s', async (visibilities, expectedTime) => {
  for (const [index, visibility] of visibilities.entries()) {
    setServerTime(TIMES[index]);
    await setVisibility(user, dream, visibility);
  }

  expect((await getPost(user, dream)).body.publishedAt).toBe(expectedTime);
});
