import {expect} from '@playwright/test';

import {runDevAction} from '../support/account';
import {getButton, openApp} from '../support/app';
import {test} from '../support/fixtures';

test('plays the recap when its notification is tapped', async ({page, api}) => {
  const session = await api.createUser();
  await api.sendRequest(null, 'PATCH', `/dev/users/${session.user.id}`, {
    tier: 'ultra',
  });
  const previousMonthEnd = new Date(new Date().setUTCDate(0))
    .toISOString()
    .slice(0, 10);
  for (let index = 0; index < 3; index += 1) {
    await api.createDream(session, {dreamDate: previousMonthEnd});
  }
  await api.sendRequest(null, 'POST', '/dev/jobs/build-recaps');
  await openApp(page, session);
  await expect(getButton(page, 'New Dream')).toBeVisible();

  await runDevAction(page, 'Tap a recap-ready notification');

  await expect
    .poll(() => page.locator('video').evaluate(video => video.currentTime))
    .toBeGreaterThan(0);
});
