import {once} from 'node:events';
import {readFile} from 'node:fs/promises';
import {createServer} from 'node:net';
import path from 'node:path';
import {setTimeout} from 'node:timers/promises';
import {execa} from 'execa';

import {withTemporaryDirectory} from '../../src/temporaryDirectory';

export async function requireProgram(name: string) {
  const {failed} = await execa('which', [name], {reject: false});
  if (failed) {
    throw new Error(`Required program ${name} is not on PATH`);
  }
}

/** Polls `isDone`, for which a rejection counts as false. */
export async function waitUntil(
  description: string,
  isDone: () => Promise<unknown>,
  timeoutMs = 90_000,
) {
  const deadline = Date.now() + timeoutMs;
  while (!(await isDone().catch(() => false))) {
    if (Date.now() > deadline) {
      throw new Error(
        `Exceeded timeoutMs=${timeoutMs} waiting until ${description}`,
      );
    }
    await setTimeout(100);
  }
}

export async function findFreePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const {port} = server.address();
  await new Promise(resolve => server.close(resolve));
  return port;
}

/** Encodes as the phones and the browser do. `extension` selects the container. */
export function encodeAudio(inputArgs: string[], extension = 'aac') {
  return withTemporaryDirectory(async directory => {
    const outputPath = path.join(directory, `audio.${extension}`);
    const sampleRate = extension === 'webm' ? '48000' : '44100';
    await execa('ffmpeg', [
      '-nostdin',
      ...inputArgs,
      '-ac',
      '1',
      '-ar',
      sampleRate,
      '-b:a',
      '64k',
      outputPath,
    ]);
    return readFile(outputPath);
  });
}
