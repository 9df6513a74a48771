import {countCharacters} from '@moonwake/contracts/text';
import {expect, it} from 'vitest';

import {buildImagePrompt} from '../src/services/media/prompts';

function buildPrompt(body: string, style = 'fairytale') {
  return buildImagePrompt({title: null, body}, style);
}

it.each([
  ['fairytale', /fairy-tale.*A boat at night/],
  ['photoreal', /Photorealistic.*A boat at night/],
])('describes the %s style before the dream', (style, expectedPattern) => {
  expect(buildPrompt('A boat at night', style)).toMatch(expectedPattern);
});

it('keeps the opening and the ending of a long dream', () => {
  expect(
    buildPrompt(`A lighthouse. ${'I walked. '.repeat(495)}Then a whale.`),
  ).toMatch(/A lighthouse\..*Then a whale\.$/);
});

it.each(['word ', '海海海海海', '🌙🌙🌙🌙🌙'])(
  'bounds 5,000 characters of "%s" without breaking one',
  text => {
    const prompt = buildPrompt(text.repeat(1000));

    expect(countCharacters(prompt)).toBeLessThan(1100);
    expect(prompt.isWellFormed()).toBe(true);
  },
);
