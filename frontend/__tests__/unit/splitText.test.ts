import {countCharacters} from '@moonwake/contracts/text';
import {expect, it} from 'vitest';

import {splitText} from '@/utils/splitText';

it('splits at the sentence boundary closest to the middle', () => {
  const firstSentence = `${'sea '.repeat(600)}ends.`;
  const secondSentence = `${'sky '.repeat(800)}ends.`;

  expect(splitText(`${firstSentence} ${secondSentence}`)).toEqual([
    firstSentence,
    secondSentence,
  ]);
});

it('splits after a Japanese full stop', () => {
  const [firstPart] = splitText('海の上を歩いた。'.repeat(701));

  expect(firstPart).toMatch(/。$/);
});

it('splits between words when there is no punctuation', () => {
  const text = 'lighthouse '.repeat(501).trim();

  expect(splitText(text).join(' ')).toBe(text);
});

it('splits 10,000 emoji into two parts that fit', () => {
  expect(splitText('🌙'.repeat(10_000)).map(countCharacters)).toEqual([
    5000, 5000,
  ]);
});

it('keeps the remainder whole when two parts are not enough', () => {
  expect(splitText('a'.repeat(12_000)).map(countCharacters)).toEqual([
    5000, 7000,
  ]);
});
