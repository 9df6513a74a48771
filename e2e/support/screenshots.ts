import type {Page} from '@playwright/test';

import {test as e2eTest} from './fixtures';

const ANIMATION_MS = 600;

export const test = e2eTest.extend({
  serverEnvironment: [{SEED_DATA: 'true'}, {scope: 'worker'}],
});

/** Writes `screenshots/<width>/<name>-light.png` and `<name>-dark.png`. */
export async function captureScreen(page: Page, name: string) {
  await page.mouse.move(0, 0);
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({colorScheme});
    await page.waitForTimeout(ANIMATION_MS);
    await page.screenshot({
      path: `screenshots/${page.viewportSize().width}/${name}-${colorScheme}.png`,
      style: '[data-testid="dev-panel"] {display: none}',
    });
  }
}
