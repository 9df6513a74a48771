import {expect} from '@playwright/test';

import {getButton, getText, openApp, openTab} from '../support/app';
import {scrollFeedTo} from '../support/feed';
import {test} from '../support/fixtures';
import {
  configureUser,
  createFriend,
  createPost,
  createPosts,
  createReport,
  rebuildMapStats,
} from '../support/social';

async function openFriendsFeed(page, session) {
  await openApp(page, session, '/feed');
  await openTab(page, 'Friends');
}

test('shows a friends-only dream to a friend and not to another user', async ({
  page,
  api,
}) => {
  const session = await api.createUser();
  const friendSession = await createFriend(api, session);
  const dream = await api.createDream(session, {title: 'For friends only'});
  await openApp(page, session);
  await getText(page, dream.title).click();

  await getButton(page, 'Visibility, Private').click();
  await page.getByRole('radio', {name: /^Friends/}).click();
  await getButton(page, 'Share with friends').click();
  await expect(getButton(page, 'Visibility, Friends')).toBeVisible();

  await openFriendsFeed(page, await api.createUser());
  await expect(getText(page, 'Add friends to see their dreams.')).toBeVisible();
  await openFriendsFeed(page, friendSession);
  await expect(getText(page, dream.title)).toBeVisible();
});

test('removes a post from World at its third report', async ({page, api}) => {
  const [post, olderPost] = await createPosts(api, await api.createUser(), 2);
  await createReport(api, post);
  await createReport(api, post);
  await openApp(page, await api.createUser(), '/feed');
  await getText(page, post.title).click();

  await getButton(page, 'Report').click();
  await page.getByRole('radio', {name: 'Spam or advertising'}).click();
  await getButton(page, 'Send report').click();
  await expect(getText(page, 'A moderator will take a look')).toBeVisible();

  await openApp(page, await api.createUser(), '/feed');
  await expect(getText(page, olderPost.title)).toBeVisible();
  await expect(getText(page, post.title)).toHaveCount(0);
});

for (const [tier, hasAds] of [
  ['free', true],
  ['premium', false],
]) {
  test(`shows ${hasAds ? 'ads' : 'no ads'} while a ${tier} user scrolls two pages`, async ({
    page,
    api,
  }) => {
    const posts = await createPosts(api, await api.createUser(), 25);
    const session = await configureUser(api, await api.createUser(), {tier});
    await openApp(page, session, '/feed');
    let hasRenderedAd = false;

    await scrollFeedTo(page, getText(page, posts.at(-1).title), async () => {
      hasRenderedAd ||= (await page.getByTestId('ad-card').count()) > 0;
    });

    expect(hasRenderedAd).toBe(hasAds);
  });
}

test('shows a marker with its themes from the fifth public dream', async ({
  page,
  api,
}) => {
  const session = await api.createUser({country: 'MT'});
  await createPosts(api, session, 4);
  await rebuildMapStats(api);
  await openApp(page, session, '/map');
  await expect(getText(page, 'For privacy')).toBeVisible();
  await expect(page.getByTestId('marker-MT')).toHaveCount(0);

  const post = await createPost(api, session);
  const fetchThemes = async () =>
    (await api.sendRequest(session, 'GET', `/dreams/${post.id}`)).themes;
  await expect.poll(fetchThemes).not.toEqual([]);
  await rebuildMapStats(api);
  await page.reload();
  await page.getByTestId('marker-MT').click();

  await expect(page.getByRole('heading', {name: 'Malta'})).toBeVisible();
  await expect(page.getByLabel(`${(await fetchThemes())[0]}, `)).toBeVisible();
});

test.describe('map navigation', () => {
  const getMarkerX = async (page, country: string) =>
    (await page.getByTestId(`marker-${country}`).boundingBox()).x;
  const getMarkerDistance = async page =>
    (await getMarkerX(page, 'IN')) - (await getMarkerX(page, 'NG'));

  test.beforeEach(async ({page, api}) => {
    for (const country of ['NG', 'IN']) {
      await createPosts(api, await api.createUser({country}), 5);
    }
    await rebuildMapStats(api);
    await openApp(page, await api.createUser(), '/map');
  });

  test('zooms with the button', async ({page}) => {
    const initialDistance = await getMarkerDistance(page);

    await getButton(page, 'Zoom in').click();

    await expect
      .poll(() => getMarkerDistance(page))
      .toBeCloseTo(initialDistance * 1.8, -1);
  });

  test('pans with a drag', async ({page}) => {
    const initialX = await getMarkerX(page, 'NG');

    await page.mouse.move(150, 250);
    await page.mouse.down();
    await page.mouse.move(270, 250, {steps: 12});
    await page.mouse.up();

    await expect
      .poll(() => getMarkerX(page, 'NG'))
      .toBeGreaterThan(initialX + 80);
  });
});
