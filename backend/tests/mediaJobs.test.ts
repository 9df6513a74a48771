import {randomBytes} from 'node:crypto';
import {addMinutes} from 'date-fns/addMinutes';
import sharp from 'sharp';
import {beforeEach, expect, it} from 'vitest';

import {
  createTestUser,
  listStoredKeys,
  transcribeAudio,
  uploadTestAudio,
} from './support/factories';
import {
  createPendingCall,
  createTestImage,
  createUserWithDream,
  generateMedia,
  getBody,
  getUsedCount,
  requestMedia,
  waitForEmptyQueue,
} from './support/generation';
import {
  queryRows,
  sendRequest,
  server,
  setServerTime,
  setUpTestServer,
} from './support/testServer';

setUpTestServer();

const HD_IMAGE = await createTestImage().toBuffer();

let user;
let dream;

beforeEach(async () => {
  ({user, dream} = await createUserWithDream({tier: 'ultra'}));
  await waitForEmptyQueue();
});

function setGeneratedImage(image: Buffer) {
  server.dependencies.imageGenerator = {generateImage: async () => image};
}

async function startRunningJob() {
  const call = createPendingCall();
  server.dependencies.imageGenerator = {generateImage: call.method};
  const {id} = (await requestMedia(user, dream)).body;
  await call.waitForCall();
  return {...call, url: `/media/${id}`, signal: call.method.mock.lastCall[1]};
}

it('stores an HD JPEG without the metadata that the generator wrote', async () => {
  setGeneratedImage(
    await createTestImage()
      .withExif({IFD0: {ImageDescription: 'prompt'}})
      .png()
      .toBuffer(),
  );

  const {storageKey} = await generateMedia(user, dream);

  const metadata = await sharp(
    await getBody(user, `/files/${storageKey}`),
  ).metadata();
  expect(metadata).toMatchObject({format: 'jpeg', width: 1024, height: 1024});
  expect(metadata.exif).toBeUndefined();
});

it('keeps the thumbnail of random noise within 60 KB', async () => {
  const raw = {width: 1024, height: 1024, channels: 3};
  setGeneratedImage(
    await sharp(randomBytes(1024 * 1024 * 3), {raw})
      .jpeg()
      .toBuffer(),
  );

  const {storageKey} = await generateMedia(user, dream);

  expect(
    (await getBody(user, `/files/${storageKey}?size=thumbnail`)).length,
  ).toBeLessThanOrEqual(60_000);
});

it('stores a video with a poster', async () => {
  const {storageKey} = await generateMedia(user, dream, {kind: 'video'});

  const clip = await sendRequest(user, 'GET', `/files/${storageKey}`);
  const poster = await sendRequest(
    user,
    'GET',
    `/files/${storageKey}?size=thumbnail`,
  );
  expect(clip.headers['content-type']).toBe('video/mp4');
  expect(poster.headers['content-type']).toBe('image/jpeg');
});

it('reports a job as running while the generator works', async () => {
  const {url} = await startRunningJob();

  expect((await getBody(user, url)).status).toBe('running');
});

it('includes a finished item in the next pull', async () => {
  const {resolveCall} = await startRunningJob();
  const {cursor} = await getBody(user, '/dreams');

  resolveCall(HD_IMAGE);
  await waitForEmptyQueue();

  expect((await getBody(user, `/dreams?cursor=${cursor}`)).items).toMatchObject(
    [{media: [{status: 'ready'}]}],
  );
});

it.each([
  ['image', 'images'],
  ['video', 'videos'],
])('refunds a failed %s job', async (kind, quota) => {
  server.fakes[kind].setMode('fail');

  expect((await generateMedia(user, dream, {kind})).status).toBe('failed');
  expect(await getUsedCount(user, quota)).toBe(0);
});

it.each([
  ['is truncated', HD_IMAGE.subarray(0, HD_IMAGE.length / 2)],
  ['is not an image', Buffer.from('Out of memory')],
  ['is smaller than HD', await createTestImage(512).toBuffer()],
])('fails and refunds a job whose output %s', async (_description, image) => {
  setGeneratedImage(image);

  expect((await generateMedia(user, dream)).error).toBe('Generation failed');
  expect(await getUsedCount(user)).toBe(0);
});

it('aborts the inference request at the timeout', async () => {
  const {signal} = await startRunningJob();

  setServerTime(addMinutes(new Date(), 10));

  await expect.poll(() => signal.aborted).toBe(true);
});

it('aborts the inference request when the item is deleted', async () => {
  const {url, signal} = await startRunningJob();

  await sendRequest(user, 'DELETE', url);

  await expect.poll(() => signal.aborted).toBe(true);
});

it.each([
  ['the timeout', () => setServerTime(addMinutes(new Date(), 10))],
  [
    'the dream is deleted',
    () => sendRequest(user, 'DELETE', `/dreams/${dream.id}`),
  ],
  [
    'the account is marked deleted',
    () =>
      queryRows('update users set deleted_at = now() where id = $1', [user.id]),
  ],
  [
    'the account is purged',
    () => queryRows('delete from users where id = $1', [user.id]),
  ],
])(
  'keeps no file of a result that arrives after %s',
  async (_description, endJob) => {
    const expectedKeys = listStoredKeys();
    const {resolveCall} = await startRunningJob();
    await endJob();

    resolveCall(HD_IMAGE);
    await waitForEmptyQueue();

    expect(listStoredKeys().sort()).toEqual(expectedKeys.sort());
  },
);

it('deletes the image of a job whose thumbnail cannot be stored', async () => {
  const expectedKeys = listStoredKeys();
  const {fileStorage} = server.dependencies;
  server.dependencies.fileStorage = {
    ...fileStorage,
    writeFile: (key, ...rest) =>
      key.includes('thumbnail')
        ? Promise.reject(new Error('Injected failure'))
        : fileStorage.writeFile(key, ...rest),
  };
  await generateMedia(user, dream);

  await queryRows('update graphile_worker._private_jobs set run_at = now()');
  await waitForEmptyQueue();

  expect(listStoredKeys().sort()).toEqual(expectedKeys.sort());
});

it.each(['dreams', 'media'])(
  'deletes the files after DELETE /%s/:id',
  async resource => {
    const item = await generateMedia(user, dream);

    await sendRequest(
      user,
      'DELETE',
      `/${resource}/${resource === 'media' ? item.id : dream.id}`,
    );
    await waitForEmptyQueue();

    expect(listStoredKeys().join()).not.toContain(item.storageKey);
  },
);

it('refunds nothing when a finished item is deleted', async () => {
  const {id} = await generateMedia(user, dream);

  await sendRequest(user, 'DELETE', `/media/${id}`);

  expect(await getUsedCount(user)).toBe(1);
});

it.each(['GET', 'DELETE'])(
  "returns 404 for %s on another user's item",
  async method => {
    const {id} = await generateMedia(user, dream);

    expect(
      (await sendRequest(await createTestUser(), method, `/media/${id}`))
        .status,
    ).toBe(404);
  },
);

it("returns 404 for a request on another user's dream", async () => {
  expect((await requestMedia(await createTestUser(), dream)).status).toBe(404);
});

it('transcribes while video jobs occupy their workers', async () => {
  const call = createPendingCall();
  server.dependencies.videoGenerator = {generateVideo: call.method};
  await requestMedia(user, dream, {kind: 'video'});
  await requestMedia(user, dream, {kind: 'video'});
  await call.waitForCall();

  expect(
    (await transcribeAudio(user, await uploadTestAudio(user))).status,
  ).toBe('ready');
});
