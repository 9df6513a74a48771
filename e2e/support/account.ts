import type {Page} from '@playwright/test';

import {getButton} from './app';

export async function runDevAction(page: Page, label: string) {
  await getButton(page, 'Dev panel').click();
  await getButton(page, label).click();
}

/** Gives Chromium a platform authenticator that approves every request. */
export async function addVirtualAuthenticator(page: Page) {
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('WebAuthn.enable');
  await devTools.send('WebAuthn.addVirtualAuthenticator', {
    options: {
      protocol: 'ctap2',
      transport: 'internal',
      hasResidentKey: true,
      hasUserVerification: true,
      isUserVerified: true,
    },
  });
}
