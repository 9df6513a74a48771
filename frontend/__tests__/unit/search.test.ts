import {describe, expect, it} from 'vitest';

import {searchLabels, searchRecords} from '@/store/journalSearch';
import {createEmptyRecord} from '@/sync/record/record';
import {
  createExcerpt,
  parseSearchTerms,
  splitByMatches,
} from '@/utils/textSearch';

function isFound(query: string, fields: object) {
  const record = {
    ...createEmptyRecord('id'),
    snapshot: {title: null, body: '', tags: [], themes: [], ...fields},
  };
  return searchRecords([record], parseSearchTerms(query)).length === 1;
}

describe('searchRecords', () => {
  it.each([
    ['medico', 'El médico volaba'],
    ['привет', 'Он сказал: Привет'],
    ['目录', '文件目录'],
    ["grandfather's", 'Grandfather’s telescope'],
    ['strasse', 'Die Straße'],
    ['soren lukasz isik', 'Søren, Łukasz and Işık'],
    ['  boat   PAPER ', 'A paper boat'],
    ['(a+', 'It said (a+b)'],
  ])('finds %j in %j', (query, body) => {
    expect(isFound(query, {body})).toBe(true);
  });

  it.each([{title: 'Water'}, {tags: ['water']}, {themes: ['water']}])(
    'finds a term in %j',
    fields => {
      expect(isFound('#water', fields)).toBe(true);
    },
  );

  it('requires every term', () => {
    expect(isFound('paper train', {body: 'A paper boat'})).toBe(false);
  });
});

it('matches a label query against whole themes only', () => {
  const records = [['car'], ['carnival']].map(themes => ({
    ...createEmptyRecord('id'),
    snapshot: {body: 'I was scared', tags: [], themes},
  }));

  expect(searchLabels(records, '#car')).toEqual([records[0]]);
});

describe('splitByMatches', () => {
  it.each([
    ['medico', '🌙 El Médico', 'Médico'],
    ['cafe', 'Un cafe\u0301 noir', 'cafe\u0301'],
    ['ende', 'Straße ohne Ende', 'Ende'],
  ])('highlights %j in %j as %j', (query, text, expectedMatch) => {
    expect(
      splitByMatches(text, parseSearchTerms(query)).filter(
        ({isMatch}) => isMatch,
      ),
    ).toEqual([{text: expectedMatch, isMatch: true}]);
  });
});

describe('createExcerpt', () => {
  it('cuts at 200 characters without breaking an emoji', () => {
    expect(createExcerpt(`a${'🌙'.repeat(300)}`)).toBe(`a${'🌙'.repeat(199)}`);
  });

  it('starts at a word shortly before a late match', () => {
    const body = `${'Größe '.repeat(200)}lighthouse at dusk`;

    expect(createExcerpt(body, ['lighthouse'])).toBe(
      '…Größe Größe Größe lighthouse at dusk',
    );
  });
});
