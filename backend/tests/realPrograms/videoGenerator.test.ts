import {loadPlaceholderVideo} from '@moonwake/dev-server/fakes/placeholderMedia';
import {execa} from 'execa';
import sharp from 'sharp';
import {beforeAll, expect, it} from 'vitest';

import {createVideoGenerator} from '../../src/adapters/inference/videoGenerator';
import {createVideoHandler} from '../support/inferenceResponses';
import {startLoopbackServer} from '../support/loopbackServer';
import {requireProgram} from './programs';

const SERVER_OUTPUT = (await loadPlaceholderVideo()).clip;

beforeAll(() => requireProgram('ffmpeg'));

async function generateVideo(serverOutput: Buffer) {
  const {url} = await startLoopbackServer(createVideoHandler(serverOutput));
  return createVideoGenerator({url}).generateVideo('A boat');
}

it('returns an H.264 clip and a poster of the same size', async () => {
  const {clip, poster} = await generateVideo(SERVER_OUTPUT);

  const {stdout} = await execa(
    'ffprobe',
    ['-show_streams', '-of', 'json', 'pipe:0'],
    {input: clip},
  );
  expect(JSON.parse(stdout).streams).toMatchObject([
    {codec_name: 'h264', pix_fmt: 'yuv420p', width: 1280, nb_frames: '96'},
  ]);
  expect(await sharp(poster).metadata()).toMatchObject({
    width: 1280,
    height: 720,
  });
});

it.each([
  ['a truncated file', SERVER_OUTPUT.subarray(0, SERVER_OUTPUT.length / 2)],
  ['a file that is not a video', Buffer.from('Out of memory')],
])('rejects %s', async (_description, serverOutput) => {
  await expect(generateVideo(serverOutput)).rejects.toThrow('ffmpeg failed');
});
