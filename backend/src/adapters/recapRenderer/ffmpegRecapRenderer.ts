import {readFile, realpath, symlink, writeFile} from 'node:fs/promises';
import path from 'node:path';
import {execa} from 'execa';

import {withTemporaryDirectory} from '../../temporaryDirectory';
import {
  createJoinFilter,
  createSceneFilter,
  SCENE_SECONDS,
} from './recapFilters';
import type {RecapRenderer, RecapScene} from './types';
import {wrapCaption} from './wrapCaption';

const STEP_TIMEOUT_MS = 600_000;
const FONT_FILE_NAME = 'font';
const ENCODER_ARGS = [
  '-c:v',
  'libx264',
  '-pix_fmt',
  'yuv420p',
  '-an',
  '-map_metadata',
  '-1',
];

async function runFfmpeg(
  directory: string,
  argGroups: string[][],
): Promise<void> {
  await execa(
    'ffmpeg',
    ['-nostdin', '-loglevel', 'error', ...argGroups.flat()],
    {cwd: directory, timeout: STEP_TIMEOUT_MS},
  );
}

/** Returns the name of the scene's clip in `directory`. */
async function renderScene(
  directory: string,
  {kind, content, caption}: RecapScene,
  sceneIndex: number,
): Promise<string> {
  const lineFileNames = await Promise.all(
    wrapCaption(caption).map(async (line, lineIndex) => {
      // drawtext refuses an empty file.
      await writeFile(path.join(directory, `line${lineIndex}`), line || ' ');
      return `line${lineIndex}`;
    }),
  );
  await writeFile(path.join(directory, 'source'), content);
  const clipName = `scene${sceneIndex}.mp4`;
  await runFfmpeg(directory, [
    [
      '-protocol_whitelist',
      'file',
      '-format_whitelist',
      'jpeg_pipe,png_pipe,webp_pipe,mov',
    ],
    ['-i', 'source'],
    ['-vf', createSceneFilter(kind, sceneIndex, lineFileNames, FONT_FILE_NAME)],
    ['-t', String(SCENE_SECONDS), ...ENCODER_ARGS],
    ['-preset', 'ultrafast', '-crf', '15', clipName],
  ]);
  return clipName;
}

export function createFfmpegRecapRenderer(fontPath: string): RecapRenderer {
  return {
    renderRecap: scenes =>
      withTemporaryDirectory(async directory => {
        // A fixed name needs no escaping. `realpath` rejects if the font is missing.
        await symlink(
          await realpath(fontPath),
          path.join(directory, FONT_FILE_NAME),
        );
        // One scene at a time, so that memory does not grow with the scene count.
        const clipNames: string[] = [];
        for (const [sceneIndex, scene] of scenes.entries()) {
          clipNames.push(await renderScene(directory, scene, sceneIndex));
        }
        await runFfmpeg(directory, [
          ...clipNames.map(clipName => ['-threads', '1', '-i', clipName]),
          ['-filter_complex', createJoinFilter(scenes.length)],
          ['-map', `[joined${scenes.length - 1}]`, ...ENCODER_ARGS],
          [
            '-preset',
            'veryfast',
            '-crf',
            '23',
            '-profile:v',
            'high',
            '-level',
            '4.0',
          ],
          ['-movflags', '+faststart', 'recap.mp4'],
        ]);
        await runFfmpeg(directory, [
          ['-ss', '1', '-i', 'recap.mp4', '-frames:v', '1', 'poster.png'],
        ]);
        return {
          clip: await readFile(path.join(directory, 'recap.mp4')),
          poster: await readFile(path.join(directory, 'poster.png')),
        };
      }),
  };
}
