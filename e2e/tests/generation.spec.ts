import {expect} from '@playwright/test';

import {getButton, getText, openApp, saveTypedDream} from '../support/app';
import {test} from '../support/fixtures';
import {
  chooseFacePhoto,
  generateImage,
  getPreview,
  openNewDream,
  saveFacePhoto,
} from '../support/generation';

test('the last free image succeeds, and the next request opens the limit sheet', async ({
  page,
  api,
}) => {
  const session = await openNewDream(page, api, {usage: {images: 19}});
  await generateImage(page);
  await expect(getPreview(page, 'Fairy tale image')).toBeVisible();
  await expect(getText(page, /^0 left$/)).toBeVisible();

  await getButton(page, 'Generate image').click();

  await expect(getText(page, 'You’ve used all 20 images')).toBeVisible();
  await getButton(page, 'See plans').click();
  await expect(getButton(page, 'Continue with Premium')).toBeVisible();
  expect((await api.listDreams(session))[0].media).toHaveLength(1);
});

test('a failed image job is refunded', async ({page, api, setFakeMode}) => {
  await setFakeMode('image', 'fail', 1500);
  await openNewDream(page, api, {usage: {images: 5}});

  await generateImage(page);

  await expect(getText(page, '14 left')).toBeVisible();
  await expect(getText(page, 'This one didn’t come out')).toBeVisible();
  await expect(getText(page, '15 left')).toBeVisible();
});

test('a retry replaces the failed item', async ({page, api, setFakeMode}) => {
  await setFakeMode('image', 'fail');
  const session = await openNewDream(page, api);
  await generateImage(page);
  await expect(getButton(page, 'Try again')).toBeVisible();
  await setFakeMode('image', 'succeed');

  await getButton(page, 'Try again').click();

  await expect
    .poll(() => api.listDreams(session))
    .toMatchObject([{media: [{status: 'ready'}]}]);
});

test('video prompts a premium user to upgrade', async ({page, api}) => {
  await openNewDream(page, api, {tier: 'premium'});

  await getButton(page, 'Generate video').click();

  await expect(getText(page, 'Upgrade to Ultra for video')).toBeVisible();
  await getButton(page, 'See plans').click();
  await expect(getButton(page, 'Continue with Ultra')).toBeVisible();
});

test('video shows the limit to an ultra user who has made two', async ({
  page,
  api,
}) => {
  await openNewDream(page, api, {tier: 'ultra', usage: {videos: 2}});

  await getButton(page, 'Generate video').click();

  await expect(getText(page, 'Video limit reached')).toBeVisible();
});

test('a generated video plays in the viewer', async ({page, api}) => {
  await openNewDream(page, api, {tier: 'ultra'});
  await getButton(page, 'Generate video').click();
  await getButton(page, 'Create video').click();

  await getPreview(page, 'Video').click();

  await expect(page.locator('video')).toBeInViewport();
  await expect
    .poll(() => page.locator('video').evaluate(video => video.currentTime))
    .toBeGreaterThan(0);
});

test('the viewer opens at the selected gallery item', async ({page, api}) => {
  await openNewDream(page, api, {tier: 'ultra'});
  await generateImage(page);
  await expect(getPreview(page, 'Fairy tale image')).toBeVisible();
  await getButton(page, 'Generate video').click();
  await getButton(page, 'Create video').click();
  await expect(getPreview(page, 'Video')).toBeVisible();
  await page.getByRole('radio', {name: 'Fairy tale image, ready'}).click();

  await getPreview(page, 'Fairy tale image').click();

  await expect(page.getByAltText('Fairy tale image')).toBeInViewport();
  await expect(getText(page, '2 of 2')).toBeVisible();
});

test('face insertion asks for a photo with consent, then produces a face image', async ({
  page,
  api,
}) => {
  await openNewDream(page, api, {tier: 'premium'});
  await generateImage(page);
  await expect(getPreview(page, 'Fairy tale image')).toBeVisible();

  await getButton(page, 'Insert my face').click();
  await expect(page).toHaveURL('/settings/face');
  await chooseFacePhoto(page);
  await saveFacePhoto(page);
  await getButton(page, 'Insert my face').click();
  await getButton(page, 'Put me in it').click();

  await expect(getPreview(page, 'Face image')).toBeVisible();
});

test('deleting the face photo withdraws consent', async ({page, api}) => {
  const session = await api.createUser();
  await openApp(page, session, '/profile');
  await getButton(page, 'Face photo, Not added').click();
  await chooseFacePhoto(page);
  await saveFacePhoto(page);
  await getButton(page, 'Face photo, Added').click();

  await getButton(page, 'Delete photo').click();
  await getButton(page, 'Yes, delete it').click();

  await expect(getText(page, 'Face photo deleted')).toBeVisible();
  expect(
    (await api.sendRequest(session, 'GET', '/me')).faceConsentAt,
  ).toBeNull();
});

test('each action says that it needs a connection while offline', async ({
  page,
  context,
  api,
}) => {
  await openNewDream(page, api, {tier: 'ultra'});
  const failedRequest = page.waitForEvent('requestfailed');
  await context.setOffline(true);
  await failedRequest;

  for (const label of [
    'Generate image',
    'Generate video',
    'Insert my face',
    'Ask coach',
  ]) {
    await getButton(page, label).click();
    await expect(getText(page, 'Needs a connection')).toBeVisible();
    await getButton(page, 'Dismiss').click();
  }
});

test('themes reach the Journal card without a refresh', async ({
  page,
  api,
  setFakeMode,
}) => {
  await setFakeMode('theme', 'succeed', 1500);
  await openApp(page, await api.createUser());

  await saveTypedDream(page, 'A paper boat carried me home.');
  await getButton(page, 'Back').click();

  await expect(page.getByTestId('dream-card')).toContainText('water');
});

test('an image that finishes after leaving Dream Detail reaches the Journal card', async ({
  page,
  api,
  setFakeMode,
}) => {
  await setFakeMode('image', 'succeed', 3000);
  await openNewDream(page, api);
  await generateImage(page);
  await expect(getText(page, 'You can leave this screen')).toBeVisible();

  await getButton(page, 'Back').click();

  await expect(page.getByTestId('thumbnail-ready')).toBeVisible();
});
