import type {ImageStyle} from '@moonwake/contracts/media';

import type {GetRandom} from './random';

export const CANVAS_SIZE = 1024;
export const MOON_COLOR = '#FFF4DC';
export const LAMP_COLOR = '#FFD98A';

export type Palette = Record<
  'zenith' | 'sky' | 'horizon' | 'far' | 'middle' | 'near',
  string
>;

export type Canvas = {
  style: ImageStyle;
  palette: Palette;
  moonX: number;
  getRandom: GetRandom;
};

// prettier-ignore
export const PALETTES: [Palette, ...Palette[]] = [
  {zenith: '#1C2250', sky: '#6A4FA3', horizon: '#F0A0DC', far: '#61549F', middle: '#34346F', near: '#161B38'},
  {zenith: '#0B2B3C', sky: '#23717F', horizon: '#BFEBD0', far: '#3B8C88', middle: '#1E5A60', near: '#0C2A33'},
  {zenith: '#351B4D', sky: '#A04A78', horizon: '#FFC094', far: '#99497A', middle: '#5C2A5F', near: '#27143A'},
  {zenith: '#0B1540', sky: '#2B509F', horizon: '#A9D2F5', far: '#4269AE', middle: '#223D7C', near: '#0D183C'},
  {zenith: '#1F2749', sky: '#6B6398', horizon: '#FFD3A0', far: '#75628F', middle: '#413C68', near: '#1A1A35'},
  {zenith: '#151A47', sky: '#3F5FA8', horizon: '#FBB9C5', far: '#5C62A8', middle: '#30397A', near: '#131840'},
];

export function repeatShape(
  count: number,
  drawShape: (index: number) => string,
): string {
  return Array.from({length: count}, (_, index) => drawShape(index)).join('');
}
