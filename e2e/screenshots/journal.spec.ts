import {expect} from '@playwright/test';

import {
  getBodyField,
  getButton,
  getText,
  openApp,
  openTab,
  recordAudio,
  swipeFirstCard,
} from '../support/app';
import {captureScreen, test} from '../support/screenshots';

test('list, calendar and search', async ({page, api}) => {
  await openApp(page, await api.signIn('free@moonwake.test'));
  await expect(getText(page, 'The tide in the kitchen')).toBeVisible();
  await captureScreen(page, 'journal');
  await swipeFirstCard(page);
  await captureScreen(page, 'journal-swipe');
  await expect(getButton(page, 'Delete')).toBeVisible();

  await openTab(page, 'Calendar');
  await captureScreen(page, 'journal-calendar');

  await getButton(page, 'Search').click();
  await page.getByLabel('Search your dreams').fill('old');
  await captureScreen(page, 'journal-search');
  await page.getByLabel('Search your dreams').fill('zeppelin');
  await captureScreen(page, 'journal-search-empty');
});

test('dream detail', async ({page, api}) => {
  await openApp(page, await api.signIn('free@moonwake.test'));
  await getText(page, 'The tide in the kitchen').click();
  await captureScreen(page, 'detail');
  await getButton(page, 'Edit or delete').click();
  await captureScreen(page, 'detail-menu');
  await getButton(page, 'Delete').click();
  await captureScreen(page, 'detail-delete');
  await page.goto('/dream/unknown');
  await expect(getButton(page, 'Back to Journal')).toBeVisible();
  await captureScreen(page, 'detail-missing');
});

test('offline journal', async ({page, context, api}) => {
  await openApp(page, await api.signIn('free@moonwake.test'));
  await expect(getText(page, 'The tide in the kitchen')).toBeVisible();
  await context.setOffline(true);
  await getButton(page, 'New Dream').click();
  await recordAudio(page, 2);
  await getButton(page, 'Save dream').click();
  await captureScreen(page, 'detail-offline');

  await getButton(page, 'Back').click();
  await getButton(page, 'New Dream').click();
  await getBodyField(page).fill('Something about a lighthouse and');
  await getButton(page, 'Close').click();
  await captureScreen(page, 'journal-offline');
});

test('first load on a new device', async ({page, api}) => {
  const pendingRoute = new Promise(resolve =>
    page.route(`${api.baseUrl}/dreams*`, resolve),
  );
  await openApp(page, await api.signIn('free@moonwake.test'));
  await expect(page.getByLabel('Loading')).toBeVisible();
  await captureScreen(page, 'journal-loading');
  await (await pendingRoute).abort();
  await captureScreen(page, 'journal-first-load-failed');
});
