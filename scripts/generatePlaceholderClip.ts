// Writes the fake video generator's clip: a slow zoom into the placeholder art.
import {execa} from 'execa';

import {
  drawPlaceholderPoster,
  PLACEHOLDER_CLIP_PATH,
} from '../dev/server/fakes/placeholderMedia';

const FRAME_COUNT = 96;
const FILTERS = [
  'scale=3840:2160:out_range=tv',
  'format=yuv420p',
  `zoompan=z='1+0.12*on/${FRAME_COUNT}':x='(iw-iw/zoom)/2':y='(ih-ih/zoom)/2':d=${FRAME_COUNT}:s=1280x720:fps=24`,
];

await execa(
  'ffmpeg',
  [
    ['-y', '-f', 'jpeg_pipe', '-i', 'pipe:0'],
    ['-vf', FILTERS.join(','), '-frames:v', String(FRAME_COUNT)],
    ['-c:v', 'libx264', '-crf', '28', '-profile:v', 'high'],
    ['-movflags', '+faststart', '-map_metadata', '-1', PLACEHOLDER_CLIP_PATH],
  ].flat(),
  {input: await drawPlaceholderPoster()},
);
