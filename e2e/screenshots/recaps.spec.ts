import {expect} from '@playwright/test';

import {getButton, getText, openApp} from '../support/app';
import {captureScreen, test} from '../support/screenshots';

test('recaps and their player', async ({page, api}) => {
  await api.sendRequest(null, 'POST', '/dev/jobs/build-recaps');
  await openApp(page, await api.signIn('ultra@moonwake.test'), '/recaps');
  const playButton = getButton(page, 'Monthly recap, open full screen');
  await expect(playButton).toBeVisible();
  await captureScreen(page, 'recaps');
  await playButton.click();
  await captureScreen(page, 'recaps-player');
});

test('no recaps on each tier', async ({page, api}) => {
  const session = await api.createUser();
  await openApp(page, session, '/recaps');
  await expect(getButton(page, 'See plans')).toBeVisible();
  await captureScreen(page, 'recaps-lower-tier');
  await api.sendRequest(null, 'PATCH', `/dev/users/${session.user.id}`, {
    tier: 'ultra',
  });
  await page.reload();
  await expect(getText(page, 'No recaps yet')).toBeVisible();
  await captureScreen(page, 'recaps-empty');
});
