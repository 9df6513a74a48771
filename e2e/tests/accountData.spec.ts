import {json} from 'node:stream/consumers';
import {expect} from '@playwright/test';

import {getButton, getText, openApp} from '../support/app';
import {test} from '../support/fixtures';

test.use({timezoneId: 'America/Los_Angeles'});

let session;
let dream;

test.beforeEach(async ({page, api}) => {
  session = await api.createUser();
  dream = await api.createDream(session);
  await openApp(page, session, '/profile');
  await expect(getText(page, '1 dream')).toBeVisible();
  await getButton(page, 'Your data').click();
});

test('the export is a JSON file with the dream and its date', async ({
  page,
}) => {
  const download = page.waitForEvent('download');

  await getButton(page, 'Export my data').click();

  expect(await json(await (await download).createReadStream())).toMatchObject({
    formatVersion: 1,
    dreams: [{body: dream.body, dreamDate: dream.dreamDate}],
  });
});

test('deletion empties the device and frees the address', async ({
  page,
  api,
}) => {
  await getButton(page, 'Delete my account').click();
  await getButton(page, 'Delete everything').click();

  await expect(getText(page, 'Your account has been deleted.')).toBeVisible();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(
    session.user.id,
  );
  expect(await api.listDreams(await api.signIn(session.user.email))).toEqual(
    [],
  );
});
