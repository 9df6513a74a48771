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
  await swipeFirstCard(page);
});

test('edits a dream from its swipe action', async ({page, api}) => {
  await getButton(page, 'Edit').click();
  await getBodyField(page).fill('The boat was made of maps.');

  await getButton(page, 'Save dream').click();

  await expect
    .poll(() => api.listDreams(session))
    .toMatchObject([{body: 'The boat was made of maps.'}]);
});

test('deletes a dream from its swipe action', async ({page, api}) => {
  await getButton(page, 'Delete').click();

  await getButton(page, 'Delete dream').click();

  await expect(getText(page, 'Log your first dream')).toBeVisible();
  await expect.poll(() => api.listDreams(session)).toEqual([]);
});
