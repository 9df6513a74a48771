import {expect} from '@playwright/test';

import {getButton, getText, openApp, openTab} from '../support/app';
import {
  chooseFacePhoto,
  generateImage,
  getPreview,
  openNewDream,
  saveFacePhoto,
} from '../support/generation';
import {captureScreen, test} from '../support/screenshots';

test('image generation', async ({page, api, setFakeMode}) => {
  await openNewDream(page, api, {usage: {images: 19}});
  await setFakeMode('safety', 'refuse');
  await generateImage(page);
  await captureScreen(page, 'image-refused');

  await setFakeMode('safety', 'succeed');
  await setFakeMode('image', 'fail', 4000);
  await getButton(page, 'Generate image').click();
  await captureScreen(page, 'image-style');
  await getButton(page, 'Create image').click();
  await captureScreen(page, 'image-running');
  await expect(getButton(page, 'Try again')).toBeVisible();
  await captureScreen(page, 'image-failed');

  await setFakeMode('image', 'succeed');
  await getButton(page, 'Try again').click();
  await expect(getPreview(page, 'Fairy tale image')).toBeVisible();
  await getButton(page, 'Generate image').click();
  await captureScreen(page, 'image-limit');
  await getButton(page, 'Not now').click();
  await getButton(page, 'Generate video').click();
  await captureScreen(page, 'video-upgrade');
});

test('face, video and viewer', async ({page, api}) => {
  await openNewDream(page, api, {tier: 'ultra'});
  await generateImage(page);
  await expect(getPreview(page, 'Fairy tale image')).toBeVisible();
  await getButton(page, 'Insert my face').click();
  await captureScreen(page, 'face-empty');
  await chooseFacePhoto(page);
  await captureScreen(page, 'face-consent');
  await saveFacePhoto(page);
  await getButton(page, 'Insert my face').click();
  await expect(getText(page, 'Face photo saved')).toBeHidden();
  await captureScreen(page, 'face-source');
  await getButton(page, 'Put me in it').click();
  await expect(getPreview(page, 'Face image')).toBeVisible();

  await getButton(page, 'Generate video').click();
  await getButton(page, 'Create video').click();
  await expect(getPreview(page, 'Video')).toBeVisible();
  await captureScreen(page, 'gallery');
  await getPreview(page, 'Video').click();
  await captureScreen(page, 'viewer-video');
  await getButton(page, 'Next').click();
  await captureScreen(page, 'viewer-image');
  await getButton(page, 'Delete').click();
  await captureScreen(page, 'viewer-delete');

  await page.goto('/settings/face');
  await expect(getButton(page, 'Delete photo')).toBeVisible();
  await captureScreen(page, 'face-saved');
});

test('coach', async ({page, context, api, setFakeMode}) => {
  await setFakeMode('coach', 'succeed', 3000);
  await openApp(page, await api.signIn('premium@moonwake.test'));
  await getText(page, 'The tide in the kitchen').click();
  await getButton(page, 'Ask coach').click();
  await captureScreen(page, 'coach-running');
  await expect(getText(page, 'A possible meaning')).toBeVisible();
  await captureScreen(page, 'coach');

  await context.setOffline(true);
  await getButton(page, 'Read my last 90 days').click();
  await captureScreen(page, 'coach-offline');
  await context.setOffline(false);
  await captureScreen(page, 'coach-history-empty');
  await getButton(page, 'Ask the coach').click();
  await expect(getText(page, 'Emotional patterns')).toBeVisible();
  await captureScreen(page, 'coach-history');
});

test('insights', async ({page, api}) => {
  await openApp(page, await api.signIn('free@moonwake.test'));
  await openTab(page, 'Insights');
  await captureScreen(page, 'insights');
  for (const dayCount of [7, 90]) {
    await page.getByRole('radio', {name: `${dayCount} days`}).click();
    await captureScreen(page, `insights-${dayCount}`);
  }
  await getText(page, 'Top tags').scrollIntoViewIfNeeded();
  await captureScreen(page, 'insights-heat-grid');

  await openApp(page, await api.createUser());
  await openTab(page, 'Insights');
  await captureScreen(page, 'insights-empty');
});
