import {expect, it} from 'vitest';

import {wrapCaption} from '../../src/adapters/recapRenderer/wrapCaption';

it('wraps Latin text between words', () => {
  expect(
    wrapCaption(
      'You followed the tide out of the kitchen, and it led you to a train made of old rooms.',
    ),
  ).toEqual([
    'You followed the tide out of the kitchen, and it led you',
    'to a train made of old rooms.',
  ]);
});

it('counts a Japanese character as two columns', () => {
  expect(wrapCaption('海'.repeat(40)).map(line => line.length)).toEqual([
    29, 11,
  ]);
});

it('does not start a line with Japanese punctuation', () => {
  expect(wrapCaption(`${'海'.repeat(29)}。`)[1]).toBe('海。');
});

it('ends with an ellipsis past four lines', () => {
  const lines = wrapCaption('a'.repeat(1000));

  expect(lines).toHaveLength(4);
  expect(lines[3]).toMatch(/…$/);
});

it('removes emoji, which the font cannot draw', () => {
  expect(wrapCaption('The moon 🌙 rose')).toEqual(['The moon rose']);
});
