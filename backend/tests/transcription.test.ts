import {CANNED_TRANSCRIPT} from '@moonwake/dev-server/fakes/fakeTranscriber';
import {beforeEach, expect, it, vi} from 'vitest';

import {
  createTestUser,
  transcribeAudio,
  uploadTestAudio,
} from './support/factories';
import {
  createErrorMatcher,
  overrideConfig,
  sendRequest,
  server,
  setUpTestServer,
} from './support/testServer';

setUpTestServer();

let user;
let audioKey: string;

beforeEach(async () => {
  user = await createTestUser();
  audioKey = await uploadTestAudio(user);
});

function spyOnTranscriber() {
  const transcribeSpy = vi.fn(async () => 'A transcript');
  server.dependencies.transcriber = {transcribeAudio: transcribeSpy};
  return transcribeSpy;
}

it('ends ready with the transcript', async () => {
  expect(await transcribeAudio(user, audioKey)).toEqual({
    status: 'ready',
    text: CANNED_TRANSCRIPT,
    error: null,
  });
});

it('runs the transcriber once for concurrent requests', async () => {
  const transcribeSpy = spyOnTranscriber();

  await Promise.all(
    Array.from({length: 5}, () => transcribeAudio(user, audioKey)),
  );

  expect(transcribeSpy).toHaveBeenCalledTimes(1);
});

it('passes the language to the transcriber', async () => {
  const transcribeSpy = spyOnTranscriber();

  await transcribeAudio(user, audioKey, 'de');

  expect(transcribeSpy).toHaveBeenCalledWith(expect.anything(), 'de');
});

it('ends failed when the transcriber throws', async () => {
  server.fakes.transcription.setMode('fail');

  expect(await transcribeAudio(user, audioKey)).toMatchObject({
    status: 'failed',
    error: 'transcription_failed',
  });
});

it('retries a failed transcription on the next request', async () => {
  server.fakes.transcription.setMode('fail');
  await transcribeAudio(user, audioKey);
  server.fakes.transcription.setMode('succeed');

  expect((await transcribeAudio(user, audioKey)).status).toBe('ready');
});

it("returns 404 when starting with another user's key", async () => {
  const response = await sendRequest(
    await createTestUser(),
    'POST',
    '/transcribe',
    {audioKey},
  );

  expect(response).toMatchObject(createErrorMatcher(404, 'not_found'));
});

it("returns 404 for another user's transcript", async () => {
  await transcribeAudio(user, audioKey);

  const response = await sendRequest(
    await createTestUser(),
    'GET',
    `/transcribe/${audioKey}`,
  );

  expect(response).toMatchObject(createErrorMatcher(404, 'not_found'));
});

it('returns 503 when no transcriber is configured', async () => {
  server.dependencies.transcriber = null;

  expect(
    await sendRequest(user, 'POST', '/transcribe', {audioKey}),
  ).toMatchObject(createErrorMatcher(503, 'capability_unavailable'));
});

it('returns 429 for a new transcription past the hourly limit', async () => {
  overrideConfig({RATE_LIMIT_TRANSCRIPTIONS_PER_USER: 1});
  await transcribeAudio(user, await uploadTestAudio(user));

  expect(
    await sendRequest(user, 'POST', '/transcribe', {audioKey}),
  ).toMatchObject(createErrorMatcher(429, 'rate_limited'));
});
