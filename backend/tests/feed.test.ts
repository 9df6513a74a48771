import {beforeEach, describe, expect, it} from 'vitest';

import {configureTestUser, createTestUser} from './support/factories';
import {insertReadyMedia} from './support/media';
import {
  createFriendship,
  createNamedUser,
  createTestPost,
  createTestPosts,
  listItems,
  markUserDeleted,
  reportPost,
} from './support/social';
import {
  queryRows,
  sendRequest,
  setServerTime,
  setUpTestServer,
} from './support/testServer';

setUpTestServer({hasWorker: false});

let author, viewer;

beforeEach(async () => {
  await queryRows('delete from dreams');
  author = await createNamedUser('nightowl');
  viewer = await createTestUser();
  await createFriendship(author, viewer);
});

const getSortedIds = posts => posts.map(({id}) => id).sort();

async function createFriends(friendCount: number) {
  const friends = await Promise.all(
    Array.from({length: friendCount}, () => createTestUser()),
  );
  await Promise.all(friends.map(friend => createFriendship(friend, viewer)));
  return friends;
}

describe.each(['world', 'friends'])('the %s feed', scope => {
  async function getPage(cursor = '') {
    return (
      await sendRequest(viewer, 'GET', `/feed?scope=${scope}&cursor=${cursor}`)
    ).body;
  }

  async function listAllPosts(cursor = '') {
    const {items, nextCursor} = await getPage(cursor);
    return nextCursor ? [...items, ...(await listAllPosts(nextCursor))] : items;
  }

  it('has no next cursor at exactly 20 posts', async () => {
    await createTestPosts(author, 20);

    expect(await getPage()).toMatchObject({
      items: {length: 20},
      nextCursor: null,
    });
  });

  it('pages posts with one timestamp without a repeat or gap while new ones arrive', async () => {
    setServerTime('2026-04-01T00:00:00Z');
    const posts = await createTestPosts(author, 45);
    const firstPage = await getPage();
    setServerTime('2026-04-01T00:00:01Z');
    await createTestPosts(author, 3);

    const remainingPosts = await listAllPosts(firstPage.nextCursor);

    expect(getSortedIds([...firstPage.items, ...remainingPosts])).toEqual(
      getSortedIds(posts),
    );
  });

  it('lists the posts of more authors than a page holds, newest first', async () => {
    const friends = await createFriends(25);
    const expectedIds = [];
    for (const user of [...friends, ...Array(22).fill(author), ...friends]) {
      setServerTime(new Date(Date.UTC(2026, 3, 1, 0, expectedIds.length)));
      expectedIds.unshift((await createTestPost(user)).id);
    }

    expect((await listAllPosts()).map(({id}) => id)).toEqual(expectedIds);
  });

  it('continues past a full page of reported posts', async () => {
    const oldestPost = await createTestPost(author);
    const posts = await createTestPosts(author, 22);
    await Promise.all(posts.map(post => reportPost(viewer, post)));

    expect(await listAllPosts()).toMatchObject([{id: oldestPost.id}]);
  });

  it('continues past a full page of deleted authors', async () => {
    const oldestPost = await createTestPost(author);
    for (const friend of await createFriends(22)) {
      await createTestPost(friend);
      await markUserDeleted(friend);
    }

    expect(await listAllPosts()).toMatchObject([{id: oldestPost.id}]);
  });
});

it('exposes only the post fields, with an excerpt of 200 code points', async () => {
  const {id} = await createTestPost(author, 'public', {
    title: 'Tide',
    body: '🌙'.repeat(201),
    mood: 2,
    tags: ['secret'],
  });

  expect(await listItems(viewer, '/feed')).toEqual([
    {
      id,
      title: 'Tide',
      excerpt: '🌙'.repeat(200),
      themes: [],
      media: [],
      author: {id: author.id, displayName: 'nightowl'},
      reactionCount: 0,
      hasReacted: false,
      publishedAt: expect.any(String),
    },
  ]);
});

it('lists only ready media', async () => {
  const post = await createTestPost(author);
  const {id} = await insertReadyMedia(post);
  await insertReadyMedia(post, {status: 'failed'});

  expect(await listItems(viewer, '/feed')).toMatchObject([{media: [{id}]}]);
});

it("does not serve a friend's recap", async () => {
  const recap = await insertReadyMedia(
    {userId: author.id, id: null},
    {kind: 'recap', month: '2026-03'},
  );

  expect(
    (await sendRequest(viewer, 'GET', `/files/${recap.storageKey}`)).status,
  ).toBe(404);
});

it.each([
  'scope=all',
  'cursor=abc',
  'cursor=%00',
  `cursor=${'9'.repeat(20)}_${crypto.randomUUID()}`,
])('returns 400 for an invalid query (%#)', async query => {
  expect((await sendRequest(viewer, 'GET', `/feed?${query}`)).status).toBe(400);
});

describe('ads', () => {
  it('are listed for the free tier', async () => {
    expect(await listItems(viewer, '/ads')).not.toEqual([]);
  });

  it.each(['premium', 'ultra'])('are empty for the %s tier', async tier => {
    await configureTestUser(viewer, {tier});

    expect(await listItems(viewer, '/ads')).toEqual([]);
  });

  it('return when a paid tier expires', async () => {
    await queryRows(
      `update users set tier = 'premium', tier_expires_at = '2020-01-01' where id = $1`,
      [viewer.id],
    );

    expect(await listItems(viewer, '/ads')).not.toEqual([]);
  });
});
