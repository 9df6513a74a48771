import {expect} from '@playwright/test';

import {runDevAction} from '../support/account';
import {getButton, getText, openApp} from '../support/app';
import {test} from '../support/fixtures';

test.beforeEach(async ({page, api}) => {
  await openApp(page, await api.createUser(), '/profile');
  await getText(page, 'See plans').click();
});

test('a purchase raises the allowance without a restart', async ({page}) => {
  await getButton(page, 'Continue with Premium').click();
  await getButton(page, 'Done').click();

  await expect(getText(page, /^100 of 100 images left/)).toBeVisible();
});

for (const [mode, expectedText] of [
  ['cancel', 'Cancelled. You weren’t charged.'],
  ['fail', 'The purchase didn’t go through'],
]) {
  test(`a purchase in mode=${mode} keeps the free plan`, async ({page}) => {
    await runDevAction(page, `Store mode: ${mode}`);

    await getButton(page, 'Continue with Premium').click();

    await expect(getText(page, expectedText)).toBeVisible();
    await page.goto('/profile');
    await expect(getText(page, /^20 of 20 images left/)).toBeVisible();
  });
}

test('restore finds a purchase from another phone', async ({page}) => {
  await runDevAction(page, 'Add an Ultra purchase to restore');

  await getButton(page, 'Restore purchases').click();
  await getButton(page, 'Done').click();

  await expect(getText(page, 'Ultra plan')).toBeVisible();
});
