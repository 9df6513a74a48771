import {expect, it} from 'vitest';

import {requestVideo} from '../../src/adapters/inference/videoClient';
import {
  createVideoHandler,
  createVideoJobResponse,
  ERROR_RESPONSES,
} from '../support/inferenceResponses';
import {startLoopbackServer} from '../support/loopbackServer';

const CLIP = Buffer.from('video bytes');

function startVideoServer(...pollResponses: Response[]) {
  return startLoopbackServer(createVideoHandler(CLIP, pollResponses));
}

function requestClip(url: string, signal?: AbortSignal) {
  return requestVideo(
    {url: `${url}/v1/videos`, pollIntervalMs: 1},
    'A boat',
    signal,
  );
}

function createGatewayError() {
  return new Response('Bad gateway', {status: 502});
}

it('submits, polls, downloads and deletes the job', async () => {
  const {url, requests} = await startVideoServer(
    createVideoJobResponse('in_progress'),
  );

  expect(await requestClip(url)).toEqual(CLIP);
  expect(
    requests.map(
      request => `${request.method} ${new URL(request.url).pathname}`,
    ),
  ).toEqual([
    'POST /v1/videos',
    'GET /v1/videos/video_1',
    'GET /v1/videos/video_1',
    'GET /v1/videos/video_1/content',
    'DELETE /v1/videos/video_1',
  ]);
});

it('continues after a transient polling error', async () => {
  const {url} = await startVideoServer(createGatewayError());

  expect(await requestClip(url)).toEqual(CLIP);
});

it('rejects after five consecutive polling errors', async () => {
  const {url} = await startVideoServer(
    ...Array.from({length: 5}, createGatewayError),
  );

  await expect(requestClip(url)).rejects.toThrow('failureCount=5');
});

it.each([200, 500])(
  'rejects a failed job that has HTTP status %i',
  async httpStatus => {
    const {url} = await startVideoServer(
      createVideoJobResponse('failed', httpStatus),
    );

    await expect(requestClip(url)).rejects.toThrow('jobStatus=failed');
  },
);

it('rejects when the server no longer has the job', async () => {
  const {url} = await startVideoServer(
    Response.json({detail: 'Not found'}, {status: 404}),
  );

  await expect(requestClip(url)).rejects.toThrow('httpStatus=404');
});

it.each(ERROR_RESPONSES)(
  'rejects %s on submission',
  async (_description, createResponse) => {
    const {url} = await startLoopbackServer(createResponse);

    await expect(requestClip(url)).rejects.toThrow('Inference request failed');
  },
);

it("cancels the server's job when the signal aborts", async () => {
  const controller = new AbortController();
  const {url, requests} = await startLoopbackServer(({method}) => {
    if (method === 'GET') {
      controller.abort();
    }
    return createVideoJobResponse('in_progress');
  });

  await expect(requestClip(url, controller.signal)).rejects.toThrow('canceled');
  expect(requests.at(-1).method).toBe('DELETE');
});
