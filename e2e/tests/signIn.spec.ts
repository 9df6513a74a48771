import {expect} from '@playwright/test';

import {createEmail} from '../support/api';
import {getButton, getText, openApp} from '../support/app';
import {test} from '../support/fixtures';

test('signs a new user in by e-mail code and shows the empty journal', async ({
  page,
  api,
}) => {
  const email = createEmail();
  await page.goto('/');

  await page.getByLabel('E-mail').fill(email);
  await getButton(page, 'Send me a code').click();
  await expect(getText(page, 'Check your e-mail')).toBeVisible();
  await page
    .getByRole('textbox', {name: 'Code'})
    .fill(await api.readSignInCode(email));
  await page.getByLabel('Display name').fill('Ada');
  await getButton(page, 'Continue').click();

  await expect(getText(page, 'Log your first dream')).toBeVisible();
});

test('signs in as a test login from the dev panel', async ({page}) => {
  await page.goto('/');

  await getButton(page, 'Dev panel').click();
  await getButton(page, /new@moonwake.test/).click();

  await expect(getText(page, 'What should we call you?')).toBeVisible();
});

test('stays signed out after a restart', async ({page, api}) => {
  await openApp(page, await api.createUser(), '/profile');
  await getButton(page, 'Sign out').click();
  await getButton(page, 'Yes, sign out').click();
  await expect(getButton(page, 'Send me a code')).toBeVisible();

  await page.goto('/');

  await expect(getButton(page, 'Send me a code')).toBeVisible();
});
