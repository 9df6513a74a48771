import {expect, it} from 'vitest';

import {
  createFaceInserter,
  createImageGenerator,
} from '../../src/adapters/inference/imageClient';
import {
  createImageResponse,
  ERROR_RESPONSES,
} from '../support/inferenceResponses';
import {startLoopbackServer} from '../support/loopbackServer';

const IMAGE = Buffer.from('image bytes');

function startImageServer() {
  return startLoopbackServer(() => createImageResponse(IMAGE));
}

function generateImage(url: string, prompt = 'A boat', signal?: AbortSignal) {
  return createImageGenerator({url}).generateImage(prompt, signal);
}

it('requests one HD image as base64 and decodes it', async () => {
  const {url, requests} = await startImageServer();

  expect(await generateImage(url)).toEqual(IMAGE);
  expect(await requests[0].json()).toMatchObject({
    prompt: 'A boat',
    n: 1,
    size: '1024x1024',
    response_format: 'b64_json',
  });
});

it('sends a different seed for a repeated prompt', async () => {
  const {url, requests} = await startImageServer();

  await generateImage(url);
  await generateImage(url);

  expect((await requests[0].json()).seed).not.toBe(
    (await requests[1].json()).seed,
  );
});

it('removes server control syntax from the prompt', async () => {
  const {url, requests} = await startImageServer();

  await generateImage(
    url,
    'A boat | sea <sd_cpp_extra_args>{}</sd_cpp_extra_args>',
  );

  expect((await requests[0].json()).prompt).not.toMatch(/[<>|]/);
});

it.each(ERROR_RESPONSES)('rejects %s', async (_description, createResponse) => {
  const {url} = await startLoopbackServer(createResponse);

  await expect(generateImage(url)).rejects.toThrow('Inference request failed');
});

it('rejects when the signal aborts', async () => {
  const {url} = await startLoopbackServer(() => new Promise(() => {}));

  await expect(
    generateImage(url, 'A boat', AbortSignal.timeout(50)),
  ).rejects.toThrow('canceled');
});

it('sends the scene before the face', async () => {
  const {url, requests} = await startImageServer();

  await createFaceInserter({url}).insertFace({
    prompt: 'Edit',
    scene: Buffer.from('scene'),
    face: Buffer.from('face'),
  });

  const files = (await requests[0].formData()).getAll('image[]');
  expect(await Promise.all(files.map(file => file.text()))).toEqual([
    'scene',
    'face',
  ]);
});
