import {beforeEach, expect, it} from 'vitest';

import {runDevJob} from './support/factories';
import {
  createNamedUser,
  createReports,
  createTestPosts,
  markUserDeleted,
  setVisibility,
} from './support/social';
import {
  queryRows,
  sendRequest,
  setServerTime,
  setUpTestServer,
} from './support/testServer';

const COUNTRY_FIELDS = {country: 'MT', dreamCount: 5, windowEnd: '2026-04-01'};

setUpTestServer({hasWorker: false});

let author, viewer, posts;

beforeEach(async () => {
  await queryRows('delete from dreams');
  author = await createNamedUser('nightowl', 'MT');
  viewer = await createNamedUser('earlybird');
  setServerTime('2026-04-01T12:00:00Z');
  posts = await createTestPosts(author, 5);
  await setThemes(posts, ['water']);
  await setThemes(posts.slice(3), ['water', 'chase']);
});

function setThemes(dreams, themes: string[]) {
  return queryRows('update dreams set themes = $1 where id = any($2)', [
    JSON.stringify(themes),
    dreams.map(({id}) => id),
  ]);
}

async function getRebuiltStats(theme = '') {
  await runDevJob('rebuild-map-stats');
  return (await sendRequest(viewer, 'GET', `/map/stats?theme=${theme}`)).body;
}

it('lists the themes of a country with 5 public dreams', async () => {
  expect(await getRebuiltStats()).toEqual([
    {...COUNTRY_FIELDS, theme: 'water', count: 5},
    {...COUNTRY_FIELDS, theme: 'chase', count: 2},
  ]);
});

it('filters by theme', async () => {
  expect(await getRebuiltStats('chase')).toEqual([
    {...COUNTRY_FIELDS, theme: 'chase', count: 2},
  ]);
});

it('has one row for a country without themes', async () => {
  await setThemes(posts, []);

  expect(await getRebuiltStats()).toEqual([
    {...COUNTRY_FIELDS, theme: null, count: 5},
  ]);
});

it.each([
  ['a dream becomes private', () => setVisibility(author, posts[0], 'private')],
  [
    'a dream becomes friends-only',
    () => setVisibility(author, posts[0], 'friends'),
  ],
  ['a dream is hidden', () => createReports(posts[0], 3)],
  ['the account is deleted', () => markUserDeleted(author)],
  ['7 days have passed', () => setServerTime('2026-04-08T12:00:00Z')],
])(
  'drops the country, with or without a filter, when %s',
  async (_name, applyChange) => {
    await runDevJob('rebuild-map-stats');

    await applyChange();

    expect(await getRebuiltStats()).toEqual([]);
    expect(await getRebuiltStats('water')).toEqual([]);
  },
);

it('serves each row exactly once during concurrent rebuilds', async () => {
  const results = await Promise.all(
    Array.from({length: 6}, () => getRebuiltStats()),
  );

  expect(results.map(rows => rows.length)).toEqual(Array(6).fill(2));
});

it('returns 400 for an unknown theme', async () => {
  expect(
    (await sendRequest(viewer, 'GET', '/map/stats?theme=unknown')).status,
  ).toBe(400);
});
