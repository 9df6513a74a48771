import {beforeEach, describe, expect, it} from 'vitest';

import {
  createTestDream,
  createTestUser,
  listServerDreams,
} from './support/factories';
import {
  createErrorMatcher,
  sendRequest,
  setUpTestServer,
} from './support/testServer';

setUpTestServer({hasWorker: false});

let user;
let dream;

beforeEach(async () => {
  user = await createTestUser();
  dream = await createTestDream(user, {title: 'Boat', mood: 2});
});

function patchDream(fields: object) {
  return sendRequest(user, 'PATCH', `/dreams/${dream.id}`, fields);
}

function deleteDream(query = '') {
  return sendRequest(user, 'DELETE', `/dreams/${dream.id}${query}`);
}

describe('PATCH /dreams/:id', () => {
  it('changes the given fields only and increments the revision', async () => {
    const response = await patchDream({baseRevision: 1, mood: null});

    expect(response.body).toMatchObject({
      title: 'Boat',
      mood: null,
      revision: 2,
    });
  });

  it('returns 409 with the stored dream for a stale revision', async () => {
    await patchDream({baseRevision: 1, mood: 3});

    const response = await patchDream({baseRevision: 1, mood: 4});

    expect(response).toMatchObject(
      createErrorMatcher(409, 'revision_conflict', {
        dream: {mood: 3, revision: 2},
      }),
    );
  });

  it('accepts equal values at a stale revision without incrementing it', async () => {
    await patchDream({baseRevision: 1, tags: ['sea']});

    expect(await patchDream({baseRevision: 1, tags: ['sea']})).toMatchObject({
      status: 200,
      body: {revision: 2},
    });
  });

  it('applies one of two concurrent updates to a revision', async () => {
    const responses = await Promise.all(
      [3, 4].map(mood => patchDream({baseRevision: 1, mood})),
    );

    expect(responses.map(({status}) => status).sort()).toEqual([200, 409]);
  });

  it('returns 410 for a deleted dream', async () => {
    await deleteDream();

    expect(await patchDream({baseRevision: 1, mood: 4})).toMatchObject(
      createErrorMatcher(410, 'dream_deleted'),
    );
  });
});

describe('DELETE /dreams/:id', () => {
  it('returns 204 when repeated', async () => {
    await deleteDream();

    expect((await deleteDream()).status).toBe(204);
  });

  it('returns 409 for a stale revision', async () => {
    await patchDream({baseRevision: 1, mood: 3});

    expect(await deleteDream('?baseRevision=1')).toMatchObject(
      createErrorMatcher(409, 'revision_conflict'),
    );
  });
});

it.each([
  ['GET', undefined],
  ['PATCH', {baseRevision: 1, mood: 5}],
  ['DELETE', undefined],
])("returns 404 for %s of another user's dream", async (method, payload) => {
  const response = await sendRequest(
    await createTestUser(),
    method,
    `/dreams/${dream.id}`,
    payload,
  );

  expect(response).toMatchObject(createErrorMatcher(404, 'not_found'));
  expect(await listServerDreams(user)).toEqual([dream]);
});
