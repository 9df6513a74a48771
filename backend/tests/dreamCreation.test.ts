import {beforeEach, expect, it} from 'vitest';

import {
  createDreamRequest,
  createTestDream,
  createTestUser,
  listServerDreams,
  uploadTestAudio,
} from './support/factories';
import {
  createErrorMatcher,
  sendRequest,
  setServerTime,
  setUpTestServer,
} from './support/testServer';

setUpTestServer({hasWorker: false});

let user;

beforeEach(async () => {
  user = await createTestUser();
});

function postDream(fields = {}) {
  return sendRequest(user, 'POST', '/dreams', createDreamRequest(fields));
}

it('creates a private dream whatever visibility is sent', async () => {
  expect(await postDream({visibility: 'public'})).toMatchObject({
    status: 201,
    body: {visibility: 'private', revision: 1},
  });
});

it('leaves omitted ratings null', async () => {
  expect((await postDream({mood: 4})).body).toMatchObject({
    mood: 4,
    sleepQuality: null,
    vividness: null,
    intensity: null,
  });
});

it('normalizes tags', async () => {
  expect((await postDream({tags: [' #Sea', 'sea', 'Moon']})).body.tags).toEqual(
    ['sea', 'moon'],
  );
});

it('accepts 5,000 emoji', async () => {
  const body = '🌙'.repeat(5000);

  expect((await postDream({body})).body.body).toBe(body);
});

it.each([
  ['body', 'that is too short', '   short    '],
  ['body', 'that is too long', '🌙'.repeat(5001)],
  ['body', 'with NUL', 'A dream with \0 in it'],
  ['title', 'that is too long', 'a'.repeat(81)],
  ['dreamDate', 'that does not exist', '2026-02-30'],
  ['dreamDate', 'in year 0', '0000-01-01'],
  ['dreamDate', 'in the future', '2999-01-01'],
  ['mood', 'above 5', 6],
  ['intensity', 'that is fractional', 2.5],
  ['tags', 'with 11 entries', [...'abcdefghijk']],
  ['id', 'that is not a UUID', '1'],
])('refuses a %s %s and stores nothing', async (field, _description, value) => {
  const response = await postDream({[field]: value});

  expect(response).toMatchObject(
    createErrorMatcher(400, 'validation_failed', {field}),
  );
  expect(await listServerDreams(user)).toEqual([]);
});

it('accepts the current date in UTC+14', async () => {
  setServerTime('2026-03-14T10:00:00Z');

  expect((await postDream({dreamDate: '2026-03-15'})).status).toBe(201);
});

it('refuses a recording longer than 305 seconds', async () => {
  const recordings = [
    {audioKey: await uploadTestAudio(user), durationMs: 305_001},
  ];

  expect(await postDream({recordings})).toMatchObject(
    createErrorMatcher(400, 'validation_failed'),
  );
});

it('creates one dream from concurrent requests with one id', async () => {
  const request = createDreamRequest();

  const responses = await Promise.all([
    postDream(request),
    postDream(request),
    postDream(request),
  ]);

  expect(responses.map(({status}) => status).sort()).toEqual([200, 200, 201]);
});

it("returns 404 for the id of another user's dream", async () => {
  const {id} = await createTestDream(await createTestUser());

  expect(await postDream({id})).toMatchObject(
    createErrorMatcher(404, 'not_found'),
  );
});

it("refuses another user's audio key and stores nothing", async () => {
  const audioKey = await uploadTestAudio(await createTestUser());

  const response = await postDream({
    recordings: [{audioKey, durationMs: 1000}],
  });

  expect(response).toMatchObject(
    createErrorMatcher(404, 'not_found', {audioKeys: [audioKey]}),
  );
  expect(await listServerDreams(user)).toEqual([]);
});

it('returns 410 for the id of a deleted dream', async () => {
  const {id} = await createTestDream(user);
  await sendRequest(user, 'DELETE', `/dreams/${id}`);

  expect(await postDream({id})).toMatchObject(
    createErrorMatcher(410, 'dream_deleted'),
  );
});
