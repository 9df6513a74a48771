import {expect, type Locator, type Page} from '@playwright/test';

/** Scrolls in steps that are shorter than the list, so that every row is rendered. */
export function scrollFeedTo(
  page: Page,
  target: Locator,
  onStep?: () => Promise<unknown>,
) {
  return expect(async () => {
    await page.getByTestId('feed-list').hover({position: {x: 5, y: 100}});
    await page.mouse.wheel(0, 300);
    await onStep?.();
    await expect(target).toBeInViewport({timeout: 100});
  }).toPass({intervals: [0], timeout: 60_000});
}
