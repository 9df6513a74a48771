import type {ImageStyle} from '@moonwake/contracts/media';

import {COLORS, ILLUSTRATION_COLORS} from './colors';

const {skyTop, skyBottom, moon, farHill, middleHill, nearHill} =
  ILLUSTRATION_COLORS;

/** `shapes` are SVG paths in a 120×90 box, from back to front. */
type StyleSample = {
  skyColors: [string, string];
  shapes: {d: string; fill: string; opacity?: number}[];
};

export const STYLE_SAMPLES: Record<ImageStyle, StyleSample> = {
  fairytale: {
    skyColors: [skyTop, skyBottom],
    shapes: [
      {
        d: 'M11 27a18 18 0 1 0 36 0a18 18 0 1 0-36 0',
        fill: moon,
        opacity: 0.14,
      },
      {d: 'M32 16A11.4 11.4 0 1 0 39.5 31.5A9 9 0 0 1 32 16', fill: moon},
      {
        d: 'M58 12l1 3 3 1-3 1-1 3-1-3-3-1 3-1ZM106 34l.7 2 2 .7-2 .7-.7 2-.7-2-2-.7 2-.7ZM52 38l.7 2 2 .7-2 .7-.7 2-.7-2-2-.7 2-.7Z',
        fill: moon,
      },
      {d: 'M0 60C20 46 36 66 62 65S104 54 120 58V90H0Z', fill: farHill},
      {
        d: 'M66 76V52h-2l6-13 6 13h-2v7h4V40h-2l7-18 7 18h-2v19h4V49h-2l6-13 6 13h-2v27Z',
        fill: middleHill,
      },
      {d: 'M0 76C30 80 58 66 84 68S112 72 120 74V90H0Z', fill: middleHill},
      {
        d: 'M82 45h2v5h-2ZM69 56h2v4h-2ZM95 53h2v4h-2ZM81 69v-4a2 2 0 0 1 4 0v4Z',
        fill: COLORS.dark.warning,
      },
      {d: 'M0 82C36 74 76 88 120 83V90H0Z', fill: nearHill},
    ],
  },
  photoreal: {
    skyColors: [nearHill, COLORS.dark.primary],
    shapes: [
      {d: 'M72 22a6 6 0 1 0 12 0a6 6 0 1 0-12 0', fill: moon},
      {
        d: 'M0 48l9-7 5 2 9-11 4 1 8-11 7 10 4 1 9 13 6-2 9 8 9-2 8-7 4 1 9-9 8 8 5 0 7 6V62H0Z',
        fill: COLORS.light.onSurfaceVariant,
      },
      {
        d: 'M35 22l7 10 4 1 6 9-8-5-2 4-4-8-3 5-1-8-6 5ZM100 35l8 8-5-1-2 3-2-5-5 2Z',
        fill: COLORS.dark.onSurface,
        opacity: 0.85,
      },
      {
        d: 'M0 52l8-3 9 4 8-2 12 6 12 1 14 4 22-1 12-5 8 1 15-6V62H0Z',
        fill: COLORS.dark.outlineVariant,
      },
      {d: 'M0 62H120V90H0Z', fill: skyTop, opacity: 0.8},
      {
        d: 'M0 62H120V71l-20 8-21-9-20 3-24 14-21-12L0 72Z',
        fill: nearHill,
        opacity: 0.45,
      },
      {
        d: 'M75 64h6v.6h-6ZM73 67h9v.6h-9ZM75 70h10v.6H75ZM71 74h12v.6H71ZM74 78h13v.6H74ZM70 83h14v.6H70Z',
        fill: moon,
        opacity: 0.75,
      },
      {
        d: 'M0 90V74l3-14 3 13 3-22 4 24 3-11 3 16 14 5 15 5Z',
        fill: COLORS.dark.background,
      },
    ],
  },
};
