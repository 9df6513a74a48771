import {CANVAS_SIZE, MOON_COLOR, repeatShape, type Canvas} from './canvas';

function drawStars({getRandom}: Canvas): string {
  return repeatShape(
    150,
    () =>
      `<circle cx="${getRandom(0, CANVAS_SIZE)}" cy="${getRandom(0, 540)}" r="${getRandom(0.7, 2.2)}" fill="${MOON_COLOR}" fill-opacity="${getRandom(0.25, 0.9)}"/>`,
  );
}

function drawSparkles({getRandom}: Canvas): string {
  return repeatShape(
    12,
    () =>
      `<path transform="translate(${getRandom(30, 994)} ${getRandom(60, 480)}) scale(${getRandom(0.5, 1.3)})" d="M0-14Q2-2 14 0Q2 2 0 14Q-2 2-14 0Q-2-2 0-14" fill="${MOON_COLOR}"/>`,
  );
}

function drawClouds({getRandom}: Canvas): string {
  return repeatShape(
    9,
    () =>
      `<ellipse cx="${getRandom(0, CANVAS_SIZE)}" cy="${getRandom(330, 580)}" rx="${getRandom(180, 340)}" ry="${getRandom(10, 26)}" fill="url(#glow)"/>`,
  );
}

export function drawSky(canvas: Canvas): string {
  const {palette, moonX, style, getRandom} = canvas;
  const isFairytale = style === 'fairytale';
  const moon = isFairytale
    ? `<circle r="150" fill-opacity="0.08"/><circle r="112" fill-opacity="0.12"/><path d="M18-74A76 76 0 1 0 70 30A60 60 0 0 1 18-74"/>`
    : `<circle r="54"/><g fill="${palette.sky}" fill-opacity="0.13"><circle cx="-16" cy="-14" r="16"/><circle cx="18" cy="8" r="11"/><circle cx="-6" cy="26" r="8"/></g>`;
  return `
    <linearGradient id="sky" x2="0" y2="0.66">
      <stop stop-color="${palette.zenith}" offset="0.15"/>
      <stop stop-color="${palette.sky}" offset="0.62"/>
      <stop stop-color="${palette.horizon}" offset="1"/>
    </linearGradient>
    <radialGradient id="glow">
      <stop stop-color="${MOON_COLOR}" stop-opacity="0.36"/>
      <stop stop-color="${MOON_COLOR}" stop-opacity="0" offset="1"/>
    </radialGradient>
    <rect width="${CANVAS_SIZE}" height="${CANVAS_SIZE}" fill="url(#sky)"/>
    ${drawStars(canvas)}
    <g transform="translate(${moonX} ${getRandom(340, 400)})" fill="${MOON_COLOR}">
      <circle r="230" fill="url(#glow)"/>${moon}
    </g>
    ${isFairytale ? drawSparkles(canvas) : drawClouds(canvas)}`;
}
