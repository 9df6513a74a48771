import type {RecapScene} from './types';

const WIDTH = 1280;
const HEIGHT = 720;
const FRAME_RATE = 24;
export const SCENE_SECONDS = 6;
const FADE_SECONDS = 0.5;
const FRAME_COUNT = SCENE_SECONDS * FRAME_RATE;
const CAPTION_LINE_HEIGHT = 48;
const CAPTION_PADDING = 28;

const PROGRESS = `on/${FRAME_COUNT - 1}`;
/** Zoom in, pan right, zoom out, pan left. */
const CAMERA_MOVES = [
  `z='1+0.18*${PROGRESS}':x='(iw-iw/zoom)/2'`,
  `z=1.15:x='(iw-iw/zoom)*${PROGRESS}'`,
  `z='1.18-0.18*${PROGRESS}':x='(iw-iw/zoom)/2'`,
  `z=1.15:x='(iw-iw/zoom)*(1-${PROGRESS})'`,
];

function createCoverFilter(scale: number): string {
  const size = `${WIDTH * scale}:${HEIGHT * scale}`;
  return `scale=${size}:force_original_aspect_ratio=increase,crop=${size},format=yuv420p`;
}

function listMotionFilters(
  kind: RecapScene['kind'],
  sceneIndex: number,
): string[] {
  if (kind === 'video') {
    return [
      createCoverFilter(1),
      `fps=${FRAME_RATE}`,
      `tpad=stop_mode=clone:stop_duration=${SCENE_SECONDS}`,
    ];
  }
  const cameraMove = CAMERA_MOVES[sceneIndex % CAMERA_MOVES.length];
  return [
    // zoompan moves in whole pixels, so a larger input avoids visible steps.
    createCoverFilter(3),
    `zoompan=${cameraMove}:y='(ih-ih/zoom)/2':d=${FRAME_COUNT}:s=${WIDTH}x${HEIGHT}:fps=${FRAME_RATE}`,
  ];
}

// `textfile` with `expansion=none` keeps the caption out of the filter syntax.
function listCaptionFilters(
  lineFileNames: string[],
  fontFileName: string,
): string[] {
  const bandHeight =
    lineFileNames.length * CAPTION_LINE_HEIGHT + 2 * CAPTION_PADDING;
  // Captions are hidden during a cross-fade, where two would overlap.
  const enableOption = `enable='between(t,${FADE_SECONDS},${SCENE_SECONDS - FADE_SECONDS})'`;
  return [
    `drawbox=y=${HEIGHT - bandHeight}:h=${bandHeight}:color=black@0.55:t=fill`,
    ...lineFileNames.map((fileName, lineIndex) => {
      const baseline =
        HEIGHT -
        bandHeight +
        CAPTION_PADDING +
        (lineIndex + 0.75) * CAPTION_LINE_HEIGHT;
      return `drawtext=fontfile=${fontFileName}:textfile=${fileName}:expansion=none:fontsize=38:fontcolor=white:x=(w-text_w)/2:y=${baseline}-ascent:${enableOption}`;
    }),
  ];
}

export function createSceneFilter(
  kind: RecapScene['kind'],
  sceneIndex: number,
  lineFileNames: string[],
  fontFileName: string,
): string {
  return [
    ...listMotionFilters(kind, sceneIndex),
    'setsar=1',
    ...listCaptionFilters(lineFileNames, fontFileName),
  ].join(',');
}

/** Cross-fades inputs 0 to `sceneCount - 1` into the stream `[joined<last index>]`. */
export function createJoinFilter(sceneCount: number): string {
  return Array.from({length: sceneCount}, (_, index) =>
    index === 0
      ? '[0:v]null[joined0]'
      : `[joined${index - 1}][${index}:v]xfade=duration=${FADE_SECONDS}:offset=${index * (SCENE_SECONDS - FADE_SECONDS)}[joined${index}]`,
  ).join(';');
}
