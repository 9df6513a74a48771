import type {ImageStyle} from '@moonwake/contracts/media';

import {condenseText} from '../dreams/condenseText';
import {joinDreamText, type DreamText} from '../dreams/dreamText';

/** With the style, about 256 English tokens: the limit of common text encoders. */
const MAX_SCENE_LENGTH = 800;

// The style comes first in each prompt, because an encoder truncates the end.
const STYLE_DESCRIPTIONS: Record<ImageStyle, string> = {
  fairytale:
    'Hand-painted animation in the manner of a classic fairy-tale book: ink lines, luminous watercolour, rounded shapes, jewel colours, soft enchanted light.',
  photoreal:
    'Photorealistic cinematography: 35 mm lens, natural textures, volumetric light, shallow depth of field, fine film grain.',
};

function describeScene(dream: DreamText): string {
  return condenseText(joinDreamText(dream), MAX_SCENE_LENGTH);
}

export function buildImagePrompt(dream: DreamText, style: ImageStyle): string {
  return `${STYLE_DESCRIPTIONS[style]} One wordless, full-frame scene with a centred subject, showing the most striking moment of this dream: ${describeScene(dream)}`;
}

export function buildVideoPrompt(dream: DreamText, style: ImageStyle): string {
  return `${STYLE_DESCRIPTIONS[style]} One continuous, wordless cinematic shot. The camera drifts slowly forward and the motion is gentle. It shows the most striking moment of this dream: ${describeScene(dream)}`;
}

export function buildFacePrompt(style: ImageStyle): string {
  return `${STYLE_DESCRIPTIONS[style]} Edit the first image so that its main character has the face and hair of the person in the second image. If it has no human character, add that person, fully clothed, as a natural part of the scene. Keep the person recognisable. Keep the composition, light and style of the first image.`;
}
