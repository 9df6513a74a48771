import {expect, type Page} from '@playwright/test';

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', {name, exact: true});
}

/** Screens lower in the stack stay in the DOM, so text is filtered by visibility. */
export function getText(page: Page, text: string | RegExp) {
  return page.getByText(text).filter({visible: true});
}

export function getBodyField(page: Page) {
  return page.getByRole('textbox', {name: 'Your dream', exact: true});
}

export async function openApp(page: Page, session, path = '/') {
  // Any document of the same origin gives access to localStorage.
  await page.goto('/metadata.json');
  await page.evaluate(
    json => localStorage.setItem('session', json),
    JSON.stringify(session),
  );
  await page.goto(path);
}

export async function openTab(page: Page, name: string) {
  await page.getByRole('tab', {name, exact: true}).click();
}

export async function setRating(page: Page, label: string, rating: number) {
  const slider = page.getByRole('slider', {name: label});
  const {width, height} = await slider.boundingBox();
  await slider.click({
    position: {x: 10 + ((width - 20) * (rating - 1)) / 4, y: height / 2},
  });
}

export async function startRecording(page: Page, durationSeconds: number) {
  await getButton(page, 'Start recording').click();
  async function readSeconds() {
    const [minutes, seconds] = (
      await page.getByRole('timer').innerText()
    ).split(':');
    return Number(minutes) * 60 + Number(seconds);
  }
  await expect
    .poll(readSeconds, {
      timeout: (durationSeconds + 20) * 1000,
      intervals: [100],
    })
    .toBeGreaterThanOrEqual(durationSeconds);
}

export async function recordAudio(page: Page, durationSeconds: number) {
  await startRecording(page, durationSeconds);
  await getButton(page, 'Done, stop recording').click();
}

export async function saveTypedDream(page: Page, body: string) {
  await getButton(page, 'New Dream').click();
  await getBodyField(page).fill(body);
  await getButton(page, 'Save dream').click();
}

export async function swipeFirstCard(page: Page) {
  const {x, y, width, height} = await page
    .getByTestId('dream-card')
    .first()
    .boundingBox();
  // Below the thumbnail, where the browser would start dragging the image.
  const swipeY = y + height - 8;
  await page.mouse.move(x + width - 20, swipeY);
  await page.mouse.down();
  await page.mouse.move(x + 40, swipeY, {steps: 12});
  await page.mouse.up();
}
