import {beforeEach, expect, it} from 'vitest';

import {createTestDream, createTestUser} from './support/factories';
import {
  createErrorMatcher,
  sendRequest,
  setUpTestServer,
} from './support/testServer';

setUpTestServer({hasWorker: false});

let user;

beforeEach(async () => {
  user = await createTestUser();
});

async function pullChanges(startCursor = '') {
  const changes = {ids: [], deletedIds: [], cursor: startCursor};
  let hasMore = true;
  while (hasMore) {
    const {body} = await sendRequest(
      user,
      'GET',
      `/dreams?limit=2&cursor=${changes.cursor}`,
    );
    changes.ids.push(...body.items.map(({id}) => id));
    changes.deletedIds.push(...body.deletedIds);
    changes.cursor = body.cursor;
    hasMore = body.hasMore;
  }
  return changes;
}

it('returns only what changed after the cursor', async () => {
  const {id} = await createTestDream(user);
  await createTestDream(user);
  const {cursor} = await pullChanges();

  await sendRequest(user, 'PATCH', `/dreams/${id}`, {baseRevision: 1, mood: 5});

  expect((await pullChanges(cursor)).ids).toEqual([id]);
});

it('pages through interleaved dreams and tombstones without a gap or a repeat', async () => {
  const expected = {ids: [], deletedIds: []};
  for (const isDeleted of [
    true,
    true,
    true,
    false,
    true,
    false,
    false,
    false,
  ]) {
    const {id} = await createTestDream(user);
    if (isDeleted) {
      await sendRequest(user, 'DELETE', `/dreams/${id}`);
    }
    expected[isDeleted ? 'deletedIds' : 'ids'].push(id);
  }

  expect(await pullChanges()).toMatchObject(expected);
});

it('misses no dream that commits during a pull', async () => {
  let isWriting = true;
  const writes = Promise.all(
    Array.from({length: 30}, () => createTestDream(user)),
  ).finally(() => (isWriting = false));
  const pulledIds = [];
  let cursor = '';

  while (isWriting) {
    const changes = await pullChanges(cursor);
    pulledIds.push(...changes.ids);
    cursor = changes.cursor;
  }
  pulledIds.push(...(await pullChanges(cursor)).ids);

  expect(pulledIds.sort()).toEqual((await writes).map(({id}) => id).sort());
});

it("omits another user's dreams", async () => {
  await createTestDream(await createTestUser());
  const {id} = await createTestDream(user);

  expect((await pullChanges()).ids).toEqual([id]);
});

it('returns 400 for a malformed cursor', async () => {
  expect(await sendRequest(user, 'GET', '/dreams?cursor=abc')).toMatchObject(
    createErrorMatcher(400, 'validation_failed', {field: 'cursor'}),
  );
});
