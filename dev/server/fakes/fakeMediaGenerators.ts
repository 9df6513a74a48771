import type {
  FaceInserter,
  ImageGenerator,
  VideoGenerator,
} from '@moonwake/backend/adapters/inference/types';
import sharp from 'sharp';

import {createFakeControl, type FakeControl} from './fakeControl';
import {drawPlaceholderImage, loadPlaceholderVideo} from './placeholderMedia';

const PORTRAIT_SIZE = 280;
const PORTRAIT_MASK = Buffer.from(
  `<svg width="${PORTRAIT_SIZE}" height="${PORTRAIT_SIZE}"><circle cx="50%" cy="50%" r="50%"/></svg>`,
);

export function createFakeImageGenerator(
  delayMs: number,
): ImageGenerator & FakeControl {
  const control = createFakeControl('image', delayMs);
  let callCount = 0;
  return {
    ...control,
    async generateImage(prompt, signal) {
      await control.simulateCall(signal);
      const style = prompt.startsWith('Photo') ? 'photoreal' : 'fairytale';
      // As with a real model, a repeated prompt gives a different image.
      callCount += 1;
      return drawPlaceholderImage(`${prompt} ${callCount}`, style);
    },
  };
}

/** Overlays the photo on the centre of the scene, as a round portrait. */
export function createFakeFaceInserter(
  delayMs: number,
): FaceInserter & FakeControl {
  const control = createFakeControl('face', delayMs);
  return {
    ...control,
    async insertFace({scene, face}, signal) {
      await control.simulateCall(signal);
      const portrait = await sharp(face)
        .resize(PORTRAIT_SIZE, PORTRAIT_SIZE)
        .composite([{input: PORTRAIT_MASK, blend: 'dest-in'}])
        .png()
        .toBuffer();
      return sharp(scene)
        .composite([{input: portrait}])
        .toBuffer();
    },
  };
}

export function createFakeVideoGenerator(
  delayMs: number,
): VideoGenerator & FakeControl {
  const control = createFakeControl('video', delayMs);
  return {
    ...control,
    async generateVideo(_prompt, signal) {
      await control.simulateCall(signal);
      return loadPlaceholderVideo();
    },
  };
}
