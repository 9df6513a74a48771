import {
  CANVAS_SIZE,
  LAMP_COLOR,
  MOON_COLOR,
  repeatShape,
  type Canvas,
} from './canvas';

/** Rolling hills in the fairy-tale style, and a rough ridge in haze otherwise. */
function drawRidge(
  {style, palette, getRandom}: Canvas,
  baseY: number,
  amplitude: number,
  color: string,
): string {
  const isSmooth = style === 'fairytale';
  const waves = Array.from({length: isSmooth ? 2 : 6}, (_, index) => ({
    scale: 2.1 ** index,
    phase: getRandom(0, 2 * Math.PI),
  }));
  const points = repeatShape(CANVAS_SIZE / 4 + 1, index => {
    const offset = waves.reduce(
      (sum, {scale, phase}) =>
        sum + Math.sin((index * scale) / 38 + phase) / scale,
      0,
    );
    return `L${index * 4} ${baseY + amplitude * offset}`;
  });
  const haze = `<ellipse cx="512" cy="${baseY + 90}" rx="900" ry="70" fill="url(#glow)"/>`;
  const hasHaze = !isSmooth && color !== palette.near;
  return `<path d="M0 ${CANVAS_SIZE}${points}V${CANVAS_SIZE}Z" fill="${color}"/>${hasHaze ? haze : ''}`;
}

function drawPines(
  {getRandom}: Canvas,
  count: number,
  baseY: number,
  scale: number,
  color: string,
): string {
  return repeatShape(
    count,
    index =>
      `<path transform="translate(${((index + getRandom(0, 1)) * CANVAS_SIZE) / count} ${baseY}) scale(${scale * getRandom(0.7, 1.25)})" d="M0-120L17-82H9L27-48H15L36-12H4V60H-4V-12H-36L-15-48H-27L-9-82H-17Z" fill="${color}"/>`,
  );
}

function drawSea(canvas: Canvas): string {
  const {palette, moonX, getRandom} = canvas;
  const reflection = repeatShape(
    44,
    index =>
      `<ellipse cx="${moonX + getRandom(-1, 1) * (14 + index * 2)}" cy="${666 + index * 8}" rx="${getRandom(12, 40 + index * 2)}" ry="1.8" fill="${MOON_COLOR}" fill-opacity="${0.8 - index / 60}"/>`,
  );
  return `${drawRidge(canvas, 645, 34, palette.far)}
    <linearGradient id="sea" x2="0" y2="1"><stop stop-color="${palette.sky}"/><stop stop-color="${palette.near}" offset="1"/></linearGradient>
    <rect y="660" width="${CANVAS_SIZE}" height="364" fill="url(#sea)"/>${reflection}
    <g transform="translate(${CANVAS_SIZE - moonX} 745)">
      <path d="M-78 0H82Q60 36 30 36H-40Q-66 30-78 0M-2 0V-170H3V0" fill="${palette.near}"/>
      <path d="M8-164Q74-84 70-12H8ZM-8-130Q-30-60-62-12H-8Z" fill="${MOON_COLOR}"/>
    </g>`;
}

function drawForest(canvas: Canvas): string {
  const {far, middle, near} = canvas.palette;
  const fireflies = repeatShape(
    26,
    () =>
      `<g transform="translate(${canvas.getRandom(0, CANVAS_SIZE)} ${canvas.getRandom(640, 920)})"><circle r="16" fill="url(#glow)"/><circle r="3" fill="${LAMP_COLOR}"/></g>`,
  );
  return [
    drawRidge(canvas, 630, 40, far),
    drawPines(canvas, 24, 725, 0.9, middle),
    drawRidge(canvas, 725, 14, middle),
    drawPines(canvas, 7, 860, 2, near),
    drawRidge(canvas, 850, 18, near),
    fireflies,
  ].join('');
}

function drawTown(canvas: Canvas): string {
  const {palette, style, getRandom} = canvas;
  const roofHeight = style === 'fairytale' ? 52 : 0;
  const drawRow = (minY: number, color: string): string =>
    repeatShape(13, column => {
      const windows = repeatShape(12, index =>
        getRandom(0, 1) < 0.35
          ? `<rect x="${13 + (index % 3) * 20}" y="${16 + Math.floor(index / 3) * 30}" width="9" height="14" rx="2" fill="${LAMP_COLOR}"/>`
          : '',
      );
      return `<g transform="translate(${column * 82 - getRandom(0, 24)} ${getRandom(minY, minY + 110)})"><path d="M0 0L38 ${-roofHeight}L76 0V500H0Z" fill="${color}"/>${windows}</g>`;
    });
  return [
    drawRidge(canvas, 630, 30, palette.far),
    drawRow(570, palette.middle),
    drawRow(720, palette.near),
    drawRidge(canvas, 950, 8, palette.near),
  ].join('');
}

function drawHills(canvas: Canvas): string {
  const {palette, style, moonX} = canvas;
  const castle = `<path d="M-92 120V-90H-100L-72-156L-44-90H-52V-50H-26V-160H-36L0-250L36-160H26V-50H52V-110H44L72-180L100-110H92V120Z" fill="${palette.middle}"/>
    <path d="M-7-118v-18a7 7 0 0 1 14 0v18ZM-78-52v-14a6 6 0 0 1 12 0v14ZM66-70v-14a6 6 0 0 1 12 0v14ZM-13 0v-24a13 13 0 0 1 26 0v24Z" fill="${LAMP_COLOR}"/>`;
  const cabin = `<path d="M-50 120V-44H-62L0-92L24-73V-90H36V-64L62-44H50V120Z" fill="${palette.middle}"/>
    <circle cy="-28" r="80" fill="url(#glow)"/><path d="M-30-38h18v20h-18ZM12-38h18v20h-18Z" fill="${LAMP_COLOR}"/>`;
  return [
    drawRidge(canvas, 610, 58, palette.far),
    `<g transform="translate(${CANVAS_SIZE - moonX} 705)">${style === 'fairytale' ? castle : cabin}</g>`,
    drawRidge(canvas, 728, 12, palette.middle),
    drawPines(canvas, 6, 835, 0.8, palette.near),
    drawRidge(canvas, 825, 20, palette.near),
  ].join('');
}

const LANDSCAPES = [
  {
    pattern: /\b(sea|ocean|tide|boat|lake|river|beach|swim|flood)/i,
    drawShapes: drawSea,
  },
  {pattern: /\b(forest|tree|pine|wood|garden)/i, drawShapes: drawForest},
  {pattern: /\b(city|town|street|roof|train|market)/i, drawShapes: drawTown},
];

/** Draws the landscape that `text` mentions, or hills if it mentions none. */
export function drawLandscape(canvas: Canvas, text: string): string {
  const landscape = LANDSCAPES.find(({pattern}) => pattern.test(text));
  return (landscape?.drawShapes ?? drawHills)(canvas);
}
