// The mark is a moon above its reflection on water.
import {fileURLToPath} from 'node:url';
import sharp from 'sharp';

const MARK = `
  <circle cx="512" cy="400" r="150" fill="#FFF4DC"/>
  <g stroke="#A9B1FF" stroke-width="40" stroke-linecap="round">
    <path d="M382 615h260"/>
    <path d="M437 682h150" opacity="0.8"/>
    <path d="M487 749h50" opacity="0.6"/>
  </g>`;

const ICON = `
  <linearGradient id="sky" x2="0" y2="1">
    <stop stop-color="#3B3F8F"/><stop offset="1" stop-color="#0F111A"/>
  </linearGradient>
  <rect width="1024" height="1024" fill="url(#sky)"/>
  <g transform="translate(-179 -179) scale(1.35)">${MARK}</g>`;

function renderSvg(content: string): ReturnType<typeof sharp> {
  return sharp(
    Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024">${content}</svg>`,
    ),
  );
}

function getAssetPath(fileName: string): string {
  return fileURLToPath(
    new URL(`../frontend/assets/${fileName}`, import.meta.url),
  );
}

// The App Store refuses an icon with an alpha channel.
await renderSvg(ICON).removeAlpha().toFile(getAssetPath('icon.png'));
await renderSvg(MARK).toFile(getAssetPath('mark.png'));
