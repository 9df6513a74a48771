import {randomUUID} from 'node:crypto';
import {MAX_UPLOAD_BYTES} from '@moonwake/contracts/limits';
import {beforeEach, describe, expect, it} from 'vitest';

import {createTestAudio} from './support/audio';
import {
  createTestUser,
  listStoredKeys,
  uploadFile,
  uploadTestAudio,
} from './support/factories';
import {createPendingCall, sendConcurrently} from './support/generation';
import {
  createErrorMatcher,
  overrideConfig,
  sendRequest,
  server,
  setUpTestServer,
} from './support/testServer';

const AUDIO = createTestAudio();

setUpTestServer({hasWorker: false});

let user;

beforeEach(async () => {
  user = await createTestUser();
});

describe('POST /media', () => {
  it('returns the same key for a repeated id', async () => {
    const id = randomUUID();

    const [first, second] = await Promise.all([
      uploadFile(user, AUDIO, {id}),
      uploadFile(user, AUDIO, {id}),
    ]);

    expect(second).toMatchObject({status: 200, body: first.body});
  });

  it('returns different keys to two users for one id', async () => {
    const id = randomUUID();
    const first = await uploadFile(user, AUDIO, {id});

    const second = await uploadFile(await createTestUser(), AUDIO, {id});

    expect(second.body.storageKey).not.toBe(first.body.storageKey);
  });

  it.each([
    [
      'text that is declared as audio',
      415,
      'unsupported_media_type',
      Buffer.from('#EXTM3U\nother.aac\n'),
    ],
    ['an empty file', 415, 'unsupported_media_type', Buffer.alloc(0)],
    [
      'a file one byte over the limit',
      413,
      'payload_too_large',
      Buffer.concat([AUDIO], MAX_UPLOAD_BYTES + 1),
    ],
  ])(
    'refuses %s with %i and stores nothing',
    async (_description, expectedStatus, expectedCode, content) => {
      const previousKeys = listStoredKeys();

      const response = await uploadFile(user, content);

      expect(response).toMatchObject(
        createErrorMatcher(expectedStatus, expectedCode),
      );
      expect(listStoredKeys()).toEqual(previousKeys);
    },
  );

  it.each(['id', 'purpose'])('names an invalid %s', async field => {
    expect(await uploadFile(user, AUDIO, {[field]: '../other'})).toMatchObject(
      createErrorMatcher(400, 'validation_failed', {field}),
    );
  });

  it('returns 400 for a multipart body that ends early', async () => {
    const body =
      '--x\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\npartial';

    const response = await sendRequest(user, 'POST', '/media', body, {
      'content-type': 'multipart/form-data; boundary=x',
    });

    expect(response).toMatchObject(
      createErrorMatcher(400, 'validation_failed'),
    );
  });

  it('stores the file on a retry after a storage failure', async () => {
    const id = randomUUID();
    const {fileStorage} = server.dependencies;
    server.dependencies.fileStorage = {
      ...fileStorage,
      writeFile: () => Promise.reject(new Error('ENOSPC')),
    };
    await uploadFile(user, AUDIO, {id});
    server.dependencies.fileStorage = fileStorage;

    const response = await uploadFile(user, AUDIO, {id});

    expect(listStoredKeys()).toContain(response.body.storageKey);
  });

  it('leaves connections for other requests while storage is stalled', async () => {
    const {config, fileStorage} = server.dependencies;
    const write = createPendingCall();
    server.dependencies.fileStorage = {...fileStorage, writeFile: write.method};
    const uploads = sendConcurrently(config.DATABASE_POOL_SIZE, () =>
      uploadFile(user, AUDIO),
    );
    await expect
      .poll(() => write.method.mock.calls.length)
      .toBeGreaterThanOrEqual(config.DATABASE_POOL_SIZE / 2);

    const response = await sendRequest(user, 'GET', '/me');
    const stalledWriteCount = write.method.mock.calls.length;
    write.resolveCall();
    await uploads;

    expect(response.status).toBe(200);
    expect(stalledWriteCount).toBe(config.DATABASE_POOL_SIZE / 2);
  });

  it('returns 429 past the hourly limit', async () => {
    overrideConfig({RATE_LIMIT_UPLOADS_PER_USER: 1});
    await uploadTestAudio(user);

    expect(await uploadFile(user, AUDIO)).toMatchObject(
      createErrorMatcher(429, 'rate_limited'),
    );
  });
});

describe('GET /files/:storageKey', () => {
  async function downloadAudio(viewer, headers = {}) {
    return sendRequest(
      viewer,
      'GET',
      `/files/${await uploadTestAudio(user, AUDIO)}`,
      undefined,
      headers,
    );
  }

  it('returns the bytes with the detected content type', async () => {
    expect(await downloadAudio(user)).toMatchObject({
      status: 200,
      headers: {'content-type': 'audio/aac'},
      body: AUDIO,
    });
  });

  it('returns a byte range', async () => {
    expect(await downloadAudio(user, {range: 'bytes=2-5'})).toMatchObject({
      status: 206,
      headers: {'content-range': `bytes 2-5/${AUDIO.length}`},
      body: AUDIO.subarray(2, 6),
    });
  });

  it('returns 416 for a range past the end', async () => {
    expect((await downloadAudio(user, {range: 'bytes=9999-'})).status).toBe(
      416,
    );
  });

  it("returns 404 for another user's file", async () => {
    expect(await downloadAudio(await createTestUser())).toMatchObject(
      createErrorMatcher(404, 'not_found'),
    );
  });
});
