import {addHours} from 'date-fns/addHours';
import sharp from 'sharp';
import {beforeEach, expect, it} from 'vitest';

import {
  configureTestUser,
  createTestDream,
  createTestUser,
  listStoredKeys,
  runDevJob,
  uploadFile,
  uploadTestAudio,
} from './support/factories';
import {
  createPendingCall,
  createTestImage,
  createUserWithDream,
  generateMedia,
  getBody,
  requestMedia,
  setFacePhoto,
  uploadFacePhoto,
} from './support/generation';
import {insertReadyMedia} from './support/media';
import {
  createErrorMatcher,
  sendRequest,
  server,
  setServerTime,
  setUpTestServer,
} from './support/testServer';

setUpTestServer();

let user;
let dream;

beforeEach(async () => {
  ({user, dream} = await createUserWithDream({tier: 'premium'}));
});

function requestFaceImage(source) {
  return requestMedia(user, dream, {
    kind: 'face_image',
    sourceMediaId: source.id,
  });
}

it('stores the photo upright and without EXIF', async () => {
  const storageKey = await setFacePhoto(
    user,
    createTestImage(80, 40).withMetadata({orientation: 6}),
  );

  const metadata = await sharp(
    await getBody(user, `/files/${storageKey}`),
  ).metadata();
  expect(metadata).toMatchObject({width: 40, height: 80});
  expect(metadata.exif).toBeUndefined();
});

it('hides the photo from other users', async () => {
  const storageKey = await setFacePhoto(user);

  expect(
    (await sendRequest(await createTestUser(), 'GET', `/files/${storageKey}`))
      .status,
  ).toBe(404);
});

it('refuses a photo without consent', async () => {
  const storageKey = await uploadFacePhoto(user);

  expect(
    await sendRequest(user, 'PUT', '/me/face', {storageKey, hasConsent: false}),
  ).toMatchObject(
    createErrorMatcher(400, 'validation_failed', {field: 'hasConsent'}),
  );
});

it.each([
  ['an audio upload', () => uploadTestAudio(user)],
  ["another user's photo", async () => uploadFacePhoto(await createTestUser())],
])('refuses the key of %s', async (_description, createKey) => {
  const body = {storageKey: await createKey(), hasConsent: true};

  expect((await sendRequest(user, 'PUT', '/me/face', body)).status).toBe(404);
});

it('refuses to transcribe a photo', async () => {
  const audioKey = await uploadFacePhoto(user);

  expect(
    (await sendRequest(user, 'POST', '/transcribe', {audioKey})).status,
  ).toBe(404);
});

it.each([
  ['an empty file', Buffer.alloc(0), 415],
  ['an SVG', Buffer.from('<svg width="9" height="9"/>'), 415],
  [
    'a truncated JPEG',
    (await createTestImage().toBuffer()).subarray(0, 2000),
    415,
  ],
  ['more than 50 megapixels', await createTestImage(7100).toBuffer(), 413],
])('refuses %s', async (_description, content, expectedStatus) => {
  expect((await uploadFile(user, content, {purpose: 'face'})).status).toBe(
    expectedStatus,
  );
});

it('purges an upload that received no consent within an hour', async () => {
  const consentedKey = await setFacePhoto(user);
  const unconsentedKey = await uploadFacePhoto(user);
  setServerTime(addHours(new Date(), 2));

  await runDevJob('purge-deleted-data');

  expect(listStoredKeys()).toContain(consentedKey);
  expect(listStoredKeys()).not.toContain(unconsentedKey);
});

it('deletes the previous file when the photo is replaced', async () => {
  const previousKey = await setFacePhoto(user);

  await setFacePhoto(user);

  expect(listStoredKeys()).not.toContain(previousKey);
});

it('keeps the file when the same key is set again', async () => {
  const storageKey = await setFacePhoto(user);

  await sendRequest(user, 'PUT', '/me/face', {storageKey, hasConsent: true});

  expect(listStoredKeys()).toContain(storageKey);
});

it('deletes the file and clears consent before it responds', async () => {
  const storageKey = await setFacePhoto(user);

  const {body} = await sendRequest(user, 'DELETE', '/me/face');

  expect(body).toMatchObject({facePhotoKey: null, faceConsentAt: null});
  expect(listStoredKeys()).not.toContain(storageKey);
});

it('requires a photo for a face image', async () => {
  expect(await requestFaceImage(await insertReadyMedia(dream))).toMatchObject(
    createErrorMatcher(409, 'face_photo_required'),
  );
});

it('refuses a source image of another dream', async () => {
  await setFacePhoto(user);
  const source = await insertReadyMedia(await createTestDream(user));

  expect((await requestFaceImage(source)).status).toBe(404);
});

it('generates a face image in the style of its source', async () => {
  await setFacePhoto(user);
  const source = await generateMedia(user, dream, {style: 'fairytale'});

  expect(
    await generateMedia(user, dream, {
      kind: 'face_image',
      sourceMediaId: source.id,
    }),
  ).toMatchObject({status: 'ready', style: 'fairytale'});
});

it('counts a face image against the image quota', async () => {
  await setFacePhoto(user);
  await configureTestUser(user, {usage: {images: 100}});

  expect(await requestFaceImage(await insertReadyMedia(dream))).toMatchObject(
    createErrorMatcher(402, 'quota_exceeded', {quota: 'images'}),
  );
});

it('fails and refunds a running face job when the photo is deleted', async () => {
  const call = createPendingCall();
  server.dependencies.faceInserter = {insertFace: call.method};
  await setFacePhoto(user);
  const {id} = (await requestFaceImage(await insertReadyMedia(dream))).body;
  await call.waitForCall();

  await sendRequest(user, 'DELETE', '/me/face');

  expect((await getBody(user, `/media/${id}`)).error).toBe(
    'Face photo deleted',
  );
  expect(await getBody(user, '/me/usage')).toMatchObject({
    images: {usedCount: 0},
    faces: {usedCount: 0},
  });
});
