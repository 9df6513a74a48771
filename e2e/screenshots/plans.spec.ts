import {expect} from '@playwright/test';

import {runDevAction} from '../support/account';
import {getButton, getText, openApp} from '../support/app';
import {captureScreen, test} from '../support/screenshots';

test.beforeEach(async ({page, api}) =>
  openApp(page, await api.createUser(), '/profile'),
);

test('plans and purchase outcomes', async ({page}) => {
  await getText(page, 'See plans').click();
  await expect(getText(page, '$39.99 a year')).toBeVisible();
  await captureScreen(page, 'plans');

  for (const mode of ['cancel', 'fail', 'pending', 'succeed']) {
    await runDevAction(page, `Store mode: ${mode}`);
    await getButton(page, 'Continue with Premium').click();
    await captureScreen(page, `plans-${mode}`);
    if (mode !== 'cancel') {
      await getButton(page, /^(OK|Done)$/).click();
    }
  }
  await captureScreen(page, 'profile-premium');
  await getText(page, 'Premium plan').click();
  await captureScreen(page, 'plans-subscribed');
});

test('plans without a store', async ({page}) => {
  await runDevAction(page, 'Store mode: unavailable');
  await getText(page, 'See plans').click();
  await captureScreen(page, 'plans-unavailable');
});
