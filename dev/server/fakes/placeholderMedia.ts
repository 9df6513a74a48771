import {readFile} from 'node:fs/promises';
import {fileURLToPath} from 'node:url';
import type {GeneratedVideo} from '@moonwake/backend/adapters/inference/types';
import type {ImageStyle} from '@moonwake/contracts/media';
import sharp from 'sharp';

import {CANVAS_SIZE, PALETTES, type Canvas} from './art/canvas';
import {drawLandscape} from './art/landscapes';
import {createSeededRandom} from './art/random';
import {drawSky} from './art/sky';

/** `npm run generate:clip` writes this file. */
export const PLACEHOLDER_CLIP_PATH = fileURLToPath(
  new URL('./art/placeholderClip.mp4', import.meta.url),
);

/** Draws a square HD JPEG. The same `text` and `style` give the same image. */
export function drawPlaceholderImage(
  text: string,
  style: ImageStyle,
): Promise<Buffer> {
  const getRandom = createSeededRandom(`${style}:${text}`);
  const canvas: Canvas = {
    style,
    getRandom,
    palette: PALETTES[Math.floor(getRandom(0, PALETTES.length))] ?? PALETTES[0],
    moonX: getRandom(0, 1) < 0.5 ? getRandom(250, 340) : getRandom(680, 780),
  };
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${CANVAS_SIZE}" height="${CANVAS_SIZE}">${drawSky(canvas)}${drawLandscape(canvas, text)}</svg>`;
  return sharp(Buffer.from(svg)).jpeg({quality: 92}).toBuffer();
}

/** Draws the first frame of the placeholder clip. */
export async function drawPlaceholderPoster(): Promise<Buffer> {
  const image = await drawPlaceholderImage('A boat at night', 'fairytale');
  return sharp(image).resize(1280, 720).jpeg({quality: 92}).toBuffer();
}

export async function loadPlaceholderVideo(): Promise<GeneratedVideo> {
  return {
    clip: await readFile(PLACEHOLDER_CLIP_PATH),
    poster: await drawPlaceholderPoster(),
  };
}
