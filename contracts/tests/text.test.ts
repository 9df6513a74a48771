import {describe, expect, it} from 'vitest';

import {normalizeSignInCode} from '../src/auth';
import {normalizeTags} from '../src/tags';
import {countCharacters, removeUnstorableCharacters} from '../src/text';

describe('countCharacters', () => {
  it('counts an emoji as one code point', () => {
    expect(countCharacters('🌙🌙')).toBe(2);
  });

  it('ignores surrounding whitespace', () => {
    expect(countCharacters(' \n moon\u00a0')).toBe(4);
  });
});

it('removes NUL and unpaired surrogates but keeps emoji', () => {
  expect(removeUnstorableCharacters('a\0b\uD83Cc🌙')).toBe('abc🌙');
});

it('treats tags that differ in case, spacing or # as one', () => {
  expect(normalizeTags([' #Flying ', 'flying', '', '#', 'Old  House'])).toEqual(
    ['flying', 'old house'],
  );
});

it.each(['123 456', ' 123-456\n', '１２３４５６'])(
  'reads the sign-in code %j as 123456',
  code => {
    expect(normalizeSignInCode(code)).toBe('123456');
  },
);
