import {expect, type Page} from '@playwright/test';

import {addVirtualAuthenticator} from '../support/account';
import {getButton, getText, openApp} from '../support/app';
import {test} from '../support/fixtures';

async function signInAgainWithPasskey(page: Page) {
  await page.goto('/profile');
  await getButton(page, 'Sign out').click();
  await getButton(page, 'Yes, sign out').click();
  await getButton(page, 'Sign in with a passkey').click();
}

test.beforeEach(async ({page, api}) => {
  const session = await api.createUser();
  await api.createDream(session, {title: 'The paper boat'});
  await addVirtualAuthenticator(page);
  await openApp(page, session, '/settings/passkeys');
  await getButton(page, 'Add a passkey').click();
  await expect(getText(page, 'Not used yet')).toBeVisible();
});

test('a passkey signs in to its account', async ({page}) => {
  await signInAgainWithPasskey(page);

  await expect(getText(page, 'The paper boat')).toBeVisible();
});

test('a removed passkey does not sign in', async ({page}) => {
  await getButton(page, /^Remove the passkey added/).click();
  await getButton(page, 'Remove passkey').click();
  await expect(getText(page, 'No passkeys yet')).toBeVisible();

  await signInAgainWithPasskey(page);

  await expect(getText(page, 'No passkey worked')).toBeVisible();
});
