import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';

import {
  configureUser,
  createFriend,
  createPost,
  createPosts,
  setVisibility,
} from '../../../e2e/support/social';
import {
  api,
  expectNoText,
  expectText,
  network,
  pressTab,
  renderApp,
} from '../support/renderApp';
import {
  expectLabel,
  pressLabel,
  pressText,
  stubResponse,
} from '../support/screenActions';

let session, friendSession, post;

beforeEach(async () => {
  session = await api.createUser();
  friendSession = await createFriend(api, session);
  post = await createPost(api, friendSession);
});

async function openFriendsFeed() {
  await renderApp(session, '/feed');
  await pressTab('Friends');
  return screen.findByTestId('feed-list');
}

async function openPost() {
  await openFriendsFeed();
  await pressText(post.title);
  await expectLabel('Report');
}

it('shows a new post after pull-to-refresh', async () => {
  const list = await openFriendsFeed();
  const newPost = await createPost(api, friendSession);

  await act(async () => list.props.refreshControl.props.onRefresh());

  await expectText(newPost.title);
});

it('retries a next page that failed', async () => {
  await createPosts(api, friendSession, 20);
  network.setFaults(route => /feed.*cursor=\d/.test(route) && 'lose_request');
  fireEvent(await openFriendsFeed(), 'endReached');
  await expectText('Can’t reach Moonwake');
  network.setOffline(false);

  await pressText('Try again');

  await expectText('You’re all caught up');
});

it('shows an ad after six posts on the free tier', async () => {
  await createPosts(api, friendSession, 5);

  await openFriendsFeed();

  expect(await screen.findAllByTestId('ad-card')).toHaveLength(1);
});

it('requests no ads on a paid tier', async () => {
  session = await configureUser(api, session, {tier: 'premium'});

  await openFriendsFeed();

  expect(network.routes).not.toContain('GET /ads');
});

describe('a video', () => {
  let list, videoPost;
  const setVisibleIndexes = indexes =>
    fireEvent(list, 'viewableItemsChanged', {
      viewableItems: indexes.map(index => ({index})),
    });
  const countPlayers = () =>
    screen.queryAllByTestId('video-player', {includeHiddenElements: true})
      .length;

  beforeEach(async () => {
    const video = {
      id: 'video',
      dreamId: post.id,
      kind: 'video',
      style: null,
      status: 'ready',
      storageKey: 'key',
      jobId: null,
      error: null,
      createdAt: post.createdAt,
    };
    const item = await api.sendRequest(session, 'GET', `/posts/${post.id}`);
    videoPost = {...item, media: [video]};
    stubResponse('GET /feed', {items: [videoPost], nextCursor: null});
    list = await openFriendsFeed();
    setVisibleIndexes([0]);
  });

  it('plays as a muted preview while visible', () => {
    expect(screen.getByTestId('video-player').props.mode).toBe('preview');
  });

  it('is shown in Post Detail', async () => {
    stubResponse('GET /posts/', videoPost);

    await pressText(post.title);

    await expectLabel('Report');
    expect(countPlayers()).toBe(1);
  });

  it('stops when it scrolls out of view', () => {
    setVisibleIndexes([]);

    expect(countPlayers()).toBe(0);
  });

  it('stops when another tab opens', async () => {
    await pressTab('Journal');

    await waitFor(() => expect(countPlayers()).toBe(0));
  });
});

it('shows a heart from Post Detail in the feed', async () => {
  await openPost();

  await pressLabel('Add a heart, 0 hearts');
  await pressLabel('Back');

  await expectLabel('Remove your heart, 1 heart');
});

it('shows a heart before the response and rolls it back on failure', async () => {
  await openPost();
  network.setFaults(
    route =>
      route.startsWith('PUT') && {onResponse: () => new Promise(() => {})},
  );

  await pressLabel('Add a heart, 0 hearts');
  await expectLabel('Remove your heart, 1 heart');
  network.stopProxy();

  await expectLabel('Add a heart, 0 hearts');
});

it('removes a reported post from the feed', async () => {
  await openPost();

  await pressLabel('Report');
  await pressText('Something else');
  await pressLabel('Send report');

  await expectText('Add friends to see their dreams.');
});

it("removes a blocked author's post from the feed", async () => {
  await openPost();

  await pressLabel('Block');
  await pressLabel('Yes, block');

  await expectText('Add friends to see their dreams.');
});

it('does not show a post that became private after the feed loaded', async () => {
  await openFriendsFeed();
  await setVisibility(api, friendSession, post, 'private');

  await pressText(post.title);

  await expectText('This dream isn’t available');
  await expectNoText(post.body);
});
