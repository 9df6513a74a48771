import {expect} from '@playwright/test';

import {addVirtualAuthenticator, runDevAction} from '../support/account';
import {getButton, getText, openApp} from '../support/app';
import {captureScreen, test} from '../support/screenshots';

test.beforeEach(async ({page, api}) =>
  openApp(page, await api.createUser(), '/profile'),
);

test('notification settings', async ({page}) => {
  await getButton(page, /^Notifications/).click();
  await captureScreen(page, 'notifications');
  await getButton(page, 'Back').click();
  await runDevAction(page, 'Deny notification permission');
  await getButton(page, /^Notifications/).click();
  await page.getByRole('switch', {name: 'Recap ready'}).click();
  await captureScreen(page, 'notifications-denied');
});

test('passkey settings', async ({page}) => {
  await addVirtualAuthenticator(page);
  await getButton(page, /^Passkeys/).click();
  await captureScreen(page, 'passkeys-empty');
  await getButton(page, 'Add a passkey').click();
  await expect(getText(page, 'Not used yet')).toBeVisible();
  await captureScreen(page, 'passkeys');
  await getButton(page, 'Add a passkey').click();
  await captureScreen(page, 'passkeys-duplicate');
});

test('export and deletion', async ({page, context}) => {
  await getButton(page, 'Your data').click();
  await captureScreen(page, 'data');
  await context.setOffline(true);
  await getButton(page, 'Export my data').click();
  await captureScreen(page, 'data-offline');
  await getButton(page, 'Delete my account').click();
  await captureScreen(page, 'data-delete');
});
