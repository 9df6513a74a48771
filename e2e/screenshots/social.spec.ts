import {expect} from '@playwright/test';

import {getButton, getText, openApp, openTab} from '../support/app';
import {scrollFeedTo} from '../support/feed';
import {captureScreen, test} from '../support/screenshots';
import {
  createFriend,
  createPost,
  createReport,
  requestFriendship,
  setVisibility,
} from '../support/social';

const LOGIN_EMAIL = 'free@moonwake.test';

async function captureWithText(page, text: string, name: string) {
  await expect(getText(page, text).first()).toBeVisible();
  await captureScreen(page, name);
}

test('feed and post', async ({page, context, api}) => {
  await openApp(page, await api.signIn(LOGIN_EMAIL), '/feed');
  await captureWithText(page, 'The road of moonlight', 'feed');
  await getText(page, 'The road of moonlight').first().click();
  await captureWithText(page, 'Report', 'post');
  await getButton(page, 'Block').click();
  await captureScreen(page, 'post-block');
  await getButton(page, 'Cancel').click();
  await getButton(page, 'Report').click();
  await captureScreen(page, 'post-report');
  await page.goto('/post/unknown');
  await captureWithText(page, 'isn’t available', 'post-missing');

  await page.goto('/feed');
  await scrollFeedTo(page, getText(page, 'See plans').first());
  await captureScreen(page, 'feed-ad');
  await context.setOffline(true);
  await openTab(page, 'Friends');
  await captureWithText(page, 'Can’t reach Moonwake', 'feed-offline');
});

test('empty lists', async ({page, api}) => {
  await openApp(page, await api.createUser(), '/feed');
  await openTab(page, 'Friends');
  await captureWithText(page, 'Add friends', 'feed-empty');
  await getButton(page, 'Find friends').click();
  await captureWithText(page, 'No friends yet', 'friends-empty');
});

test('friends', async ({page, api}) => {
  await openApp(page, await api.signIn(LOGIN_EMAIL), '/friends');
  await captureWithText(page, 'Requests for you', 'friends');
  await page.getByLabel('Search by display name').fill('lucia');
  await captureWithText(page, 'Mexico', 'friends-search');
  await getButton(page, 'Blocked people').click();
  await captureWithText(page, 'Unblock', 'friends-blocked');
});

test('longest name and title', async ({page, api}) => {
  const profile = {displayName: 'W'.repeat(30), country: 'GS'};
  const session = await api.createUser();
  const friendSession = await createFriend(api, session, profile);
  const dream = await api.createDream(friendSession, {
    title: 'Very long '.repeat(8),
    body: 'On and on. '.repeat(450),
  });
  await setVisibility(api, friendSession, dream, 'friends');
  await requestFriendship(api, await api.createUser(profile), session);
  await openApp(page, session, '/feed');
  await openTab(page, 'Friends');
  await captureWithText(page, 'Very long', 'feed-long');
  await getButton(page, 'Friends, 1 request').click();
  await captureWithText(page, 'Requests for you', 'friends-long');
});

test('visibility', async ({page, api}) => {
  const session = await api.createUser();
  const post = await createPost(api, session, {title: 'The paper boat'});
  await Promise.all([1, 2, 3].map(() => createReport(api, post)));
  await openApp(page, session, `/dream/${post.id}`);
  await captureWithText(page, 'Hidden from other people', 'detail-hidden');
  await getButton(page, /^Visibility/).click();
  await page.getByRole('radio', {name: /^Friends/}).click();
  await captureScreen(page, 'detail-visibility');
});

test('moderation', async ({page, api}) => {
  await openApp(
    page,
    await api.signIn('moderator@moonwake.test'),
    '/moderation',
  );
  await captureWithText(page, '3 reports', 'moderation');
});

test('map', async ({page, api}) => {
  await openApp(page, await api.signIn(LOGIN_EMAIL), '/map');
  await captureWithText(page, 'Germany', 'map');
  await page.getByTestId('marker-DE').click();
  await getButton(page, 'Zoom in').click();
  await captureWithText(page, '12 public dreams', 'map-country');
  await getButton(page, 'Back to all countries').click();
  await page.getByRole('radio', {name: 'water'}).click();
  await getButton(page, 'Expand the list').click();
  await captureScreen(page, 'map-list');
  await page.route(`${api.baseUrl}/map/*`, route => route.abort());
  await page.reload();
  await captureWithText(page, 'the last map', 'map-offline');
});
