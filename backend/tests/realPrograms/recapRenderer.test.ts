import {mkdir, writeFile} from 'node:fs/promises';
import {
  drawPlaceholderImage,
  loadPlaceholderVideo,
} from '@moonwake/dev-server/fakes/placeholderMedia';
import {execa} from 'execa';
import sharp from 'sharp';
import {beforeAll, describe, expect, it} from 'vitest';

import {createFfmpegRecapRenderer} from '../../src/adapters/recapRenderer/ffmpegRecapRenderer';
import {requireProgram} from './programs';

/** Installed by Debian's fonts-noto-cjk. */
const FONT_PATH = '/usr/share/fonts/opentype/noto/NotoSansCJK-Regular.ttc';
/** Kept after the run, so that a person can watch it. */
const OUTPUT_PATH = 'test-results/recap.mp4';

await requireProgram('ffmpeg');
const renderer = createFfmpegRecapRenderer(FONT_PATH);

describe('a recap of two images and a video', () => {
  let clip: Buffer;

  beforeAll(async () => {
    ({clip} = await renderer.renderRecap([
      {
        kind: 'image',
        content: await drawPlaceholderImage('forest', 'fairytale'),
        caption: `"It's 100% yours," said the fox: %{pts}; [a] \\n $(x), and you followed it. Привет!`,
      },
      {
        kind: 'video',
        content: (await loadPlaceholderVideo()).clip,
        caption:
          '月明かりの道をたどって、あなたは静かな海の上をどこまでも歩いていきました。',
      },
      {
        kind: 'image',
        content: await drawPlaceholderImage('city', 'photoreal'),
        caption: '🌙',
      },
    ]));
    await mkdir('test-results', {recursive: true});
    await writeFile(OUTPUT_PATH, clip);
  }, 300_000);

  it('is a 17-second H.264 video that phones can play', async () => {
    const {stdout} = await execa('ffprobe', [
      '-show_streams',
      '-of',
      'json',
      OUTPUT_PATH,
    ]);

    const [stream] = JSON.parse(stdout).streams;
    expect(stream).toMatchObject({
      codec_name: 'h264',
      pix_fmt: 'yuv420p',
      width: 1280,
      height: 720,
    });
    expect(Number(stream.duration)).toBeCloseTo(17, 0);
  });

  it('has its index first, so that it streams', () => {
    expect(clip.indexOf('moov')).toBeLessThan(clip.indexOf('mdat'));
  });
});

async function measureCaptionWidth(caption: string) {
  const content = await sharp({
    create: {width: 64, height: 64, channels: 3, background: 'black'},
  })
    .jpeg()
    .toBuffer();
  const {poster} = await renderer.renderRecap([
    {kind: 'image', content, caption},
  ]);
  return (
    await sharp(poster)
      .trim({threshold: 60})
      .toBuffer({resolveWithObject: true})
  ).info.width;
}

it('draws an ffmpeg expansion sequence as text', async () => {
  // Expanded, this would be the single digit 7, about 20 pixels wide.
  expect(await measureCaptionWidth('%{eif:7:d}')).toSatisfy(
    width => width > 100 && width < 300,
  );
});

it('rejects when the font is missing', async () => {
  await expect(
    createFfmpegRecapRenderer('/missing.ttc').renderRecap([]),
  ).rejects.toThrow('missing.ttc');
});
