import {expect} from '@playwright/test';

import {createEmail} from '../support/api';
import {
  getButton,
  getText,
  openApp,
  openTab,
  saveTypedDream,
} from '../support/app';
import {captureScreen, test} from '../support/screenshots';

test('sign-in and first run', async ({page, context, api}) => {
  const email = createEmail();
  await page.goto('/');
  await expect(getButton(page, 'Send me a code')).toBeVisible();
  await captureScreen(page, 'sign-in');

  await page.getByLabel('E-mail').fill(email);
  await context.setOffline(true);
  await getButton(page, 'Send me a code').click();
  await captureScreen(page, 'sign-in-offline');

  await context.setOffline(false);
  await getButton(page, 'Try again').click();
  await page.getByRole('textbox', {name: 'Code'}).fill('000000');
  await expect(getText(page, 'Code invalid or expired')).toBeVisible();
  await captureScreen(page, 'sign-in-code-invalid');

  await page
    .getByRole('textbox', {name: 'Code'})
    .fill(await api.readSignInCode(email));
  await page.getByLabel('Display name').fill('nightowl');
  await captureScreen(page, 'welcome');

  await getButton(page, /^Country/).click();
  await captureScreen(page, 'welcome-country');

  await page.getByRole('radio').first().click();
  await getButton(page, 'Continue').click();
  await expect(getText(page, 'Log your first dream')).toBeVisible();
  await captureScreen(page, 'journal-empty');
});

test('profile and settings', async ({page, api}) => {
  await openApp(page, await api.signIn('free@moonwake.test'), '/profile');
  await expect(getButton(page, 'Sign out')).toBeVisible();
  await captureScreen(page, 'profile');

  for (const [row, name] of [
    [/^Name and country/, 'settings-name'],
    [/^Appearance/, 'settings-appearance'],
    [/^Dream language/, 'settings-language'],
  ] as const) {
    await getButton(page, row).click();
    await captureScreen(page, name);
    await getButton(page, 'Back').click();
  }
});

test('sign-out warning with the longest name', async ({page, context, api}) => {
  await openApp(
    page,
    await api.createUser({displayName: 'Wilhelmina Moonwatcher-Dreamer'}),
  );
  await expect(getText(page, 'Log your first dream')).toBeVisible();
  await context.setOffline(true);
  await saveTypedDream(page, 'A dream that has not synced yet.');
  await getButton(page, 'Back').click();
  await openTab(page, 'Profile');
  await getButton(page, 'Sign out').click();
  await captureScreen(page, 'profile-sign-out-unsynced');
});
