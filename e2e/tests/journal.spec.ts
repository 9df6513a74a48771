import {expect} from '@playwright/test';

import {
  getBodyField,
  getButton,
  getText,
  openApp,
  swipeFirstCard,
} from '../support/app';
import {test} from '../support/fixtures';

let session;

test.beforeEach(async ({page, api}) => {
  session = await api.createUser();
  await api.createDream(session);
  await openApp(page, session);
});

test('filters the list as a query is typed key by key', async ({page, api}) => {
  for (const word of ['oak', 'olive', 'old', 'owl', 'sea', 'ink']) {
    await api.createDream(session, {body: `A dream with ${word} in it.`});
  }
  await page.reload();
  await getButton(page, 'Search').click();
  await expect(getText(page, '7 dreams')).toBeVisible();

  for (const key of [
    'o',
    'l',
    'd',
    'Backspace',
    'Backspace',
    'Backspace',
    'o',
    'l',
  ]) {
    await page.keyboard.press(key, {delay: 30});
  }

  await expect(getText(page, '2 dreams')).toBeVisible();
});

test('edits a dream from its swipe action', async ({page, api}) => {
  await swipeFirstCard(page);
  await getButton(page, 'Edit').click();
  await getBodyField(page).fill('The boat was made of maps.');

  await getButton(page, 'Save dream').click();

  await expect
    .poll(() => api.listDreams(session))
    .toMatchObject([{body: 'The boat was made of maps.'}]);
});

test('deletes a dream from its swipe action', async ({page, api}) => {
  await swipeFirstCard(page);
  await getButton(page, 'Delete').click();

  await getButton(page, 'Delete dream').click();

  await expect(getText(page, 'Log your first dream')).toBeVisible();
  await expect.poll(() => api.listDreams(session)).toEqual([]);
});
