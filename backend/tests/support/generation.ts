import sharp from 'sharp';
import {expect, onTestFinished, vi} from 'vitest';

import {
  configureTestUser,
  createTestDream,
  createTestUser,
  uploadFile,
} from './factories';
import {queryRows, sendRequest} from './testServer';

/** `settings` are the user's `tier` and `usage`. */
export async function createUserWithDream(settings = {}, dreamFields = {}) {
  const user = await configureTestUser(await createTestUser(), settings);
  return {user, dream: await createTestDream(user, dreamFields)};
}

export function createTestImage(width = 1024, height = width) {
  return sharp({
    create: {width, height, channels: 3, background: 'navy'},
  }).jpeg();
}

export function requestMedia(user, dream, fields = {}) {
  return sendRequest(user, 'POST', `/dreams/${dream.id}/media`, {
    kind: 'image',
    ...fields,
  });
}

export function requestAnalysis(user, dream, body?) {
  return sendRequest(user, 'POST', `/dreams/${dream.id}/coach`, body);
}

export async function getBody(user, url: string) {
  return (await sendRequest(user, 'GET', url)).body;
}

export async function getUsedCount(user, quotaName = 'images') {
  return (await getBody(user, '/me/usage'))[quotaName].usedCount;
}

/** Resolves to the media item or analysis at `url` once it is ready or failed. */
export async function waitForResult(user, url: string) {
  await expect
    .poll(async () => (await getBody(user, url)).status)
    .toMatch(/ready|failed/);
  return getBody(user, url);
}

export async function generateMedia(user, dream, fields = {}) {
  const {status, body} = await requestMedia(user, dream, fields);
  expect(status).toBe(202);
  return waitForResult(user, `/media/${body.id}`);
}

export async function analyzeDream(user, dream) {
  const {status, body} = await requestAnalysis(user, dream);
  expect(status).toBe(202);
  return waitForResult(user, `/analyses/${body.id}`);
}

export async function uploadFacePhoto(user, image = createTestImage(64)) {
  const {body} = await uploadFile(user, await image.toBuffer(), {
    purpose: 'face',
  });
  return body.storageKey;
}

/** Returns the photo's storage key. */
export async function setFacePhoto(user, image?) {
  const storageKey = await uploadFacePhoto(user, image);
  const {body} = await sendRequest(user, 'PUT', '/me/face', {
    storageKey,
    hasConsent: true,
  });
  return body.facePhotoKey;
}

/** A stand-in for an adapter method that stays pending until `resolveCall`. */
export function createPendingCall() {
  let resolveCall;
  const result = new Promise(resolve => (resolveCall = resolve));
  const method = vi.fn(() => result);
  onTestFinished(() => resolveCall());
  return {
    method,
    resolveCall,
    waitForCall: () => expect.poll(() => method).toHaveBeenCalled(),
  };
}

export function waitForEmptyQueue() {
  return expect
    .poll(() => queryRows('select task_identifier from graphile_worker.jobs'))
    .toEqual([]);
}

export function sendConcurrently(requestCount: number, sendOneRequest) {
  return Promise.all(Array.from({length: requestCount}, sendOneRequest));
}
