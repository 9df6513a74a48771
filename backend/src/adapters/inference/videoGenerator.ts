import {readFile, writeFile} from 'node:fs/promises';
import path from 'node:path';
import {execa} from 'execa';

import {withTemporaryDirectory} from '../../temporaryDirectory';
import type {GeneratedVideo, VideoGenerator} from './types';
import {requestVideo, type VideoEndpoint} from './videoClient';

const ENCODE_TIMEOUT_MS = 120_000;
const MAX_CLIP_SECONDS = 30;

/** Re-encodes `video` to a profile that both platforms play, without metadata. */
function encodeVideo(video: Buffer): Promise<GeneratedVideo> {
  return withTemporaryDirectory(async directory => {
    const inputPath = path.join(directory, 'input');
    const clipPath = path.join(directory, 'clip.mp4');
    const posterPath = path.join(directory, 'poster.jpg');
    await writeFile(inputPath, video);

    const {failed, exitCode, code} = await execa(
      'ffmpeg',
      [
        // `-xerror` makes a truncated file fail instead of yielding a short clip.
        ['-nostdin', '-xerror'],
        ['-protocol_whitelist', 'file', '-format_whitelist', 'mov,matroska'],
        ['-i', `file:${inputPath}`],
        ['-t', String(MAX_CLIP_SECONDS), '-an', '-map_metadata', '-1'],
        ['-vf', 'scale=trunc(iw/2)*2:trunc(ih/2)*2', '-pix_fmt', 'yuv420p'],
        ['-c:v', 'libx264', '-preset', 'veryfast', '-profile:v', 'high'],
        ['-movflags', '+faststart', clipPath],
        ['-frames:v', '1', '-q:v', '2', posterPath],
      ].flat(),
      {timeout: ENCODE_TIMEOUT_MS, reject: false},
    );
    if (failed) {
      // stderr is omitted: it lists the input's metadata, which can hold the prompt.
      throw new Error(`ffmpeg failed: exitCode=${exitCode} code=${code}`);
    }
    return {clip: await readFile(clipPath), poster: await readFile(posterPath)};
  });
}

export function createVideoGenerator(endpoint: VideoEndpoint): VideoGenerator {
  return {
    generateVideo: async (prompt, signal) =>
      encodeVideo(await requestVideo(endpoint, prompt, signal)),
  };
}
