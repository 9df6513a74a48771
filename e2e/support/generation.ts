import {expect, type Page} from '@playwright/test';
import sharp from 'sharp';

import {getButton, openApp} from './app';

const PORTRAIT_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="400" height="400">
  <rect width="400" height="400" fill="#BFD8E8"/><circle cx="200" cy="175" r="112" fill="#3A2A28"/>
  <ellipse cx="200" cy="430" rx="160" ry="130" fill="#4F58B8"/><ellipse cx="200" cy="205" rx="84" ry="100" fill="#D9A07A"/>
  <circle cx="168" cy="195" r="8"/><circle cx="232" cy="195" r="8"/>
  <path d="M170 245q30 26 60 0" fill="none" stroke="#7A3B30" stroke-width="7" stroke-linecap="round"/></svg>`;

/** Opens Dream Detail for a new user who has the given `tier` and `usage`. */
export async function openNewDream(page: Page, api, settings = {}) {
  const session = await api.createUser();
  await api.sendRequest(
    null,
    'PATCH',
    `/dev/users/${session.user.id}`,
    settings,
  );
  const dream = await api.createDream(session, {
    title: 'The paper boat',
    mood: 4,
    vividness: 5,
  });
  await openApp(page, session, `/dream/${dream.id}`);
  await expect(page.getByLabel(/left this month|Unlimited/)).toBeVisible();
  return session;
}

export async function generateImage(page: Page) {
  await getButton(page, 'Generate image').click();
  await getButton(page, 'Create image').click();
}

export function getPreview(page: Page, description: string) {
  return getButton(page, `${description}, open full screen`);
}

export async function chooseFacePhoto(page: Page) {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Choose from library').click();
  const buffer = await sharp(Buffer.from(PORTRAIT_SVG)).jpeg().toBuffer();
  await (
    await fileChooser
  ).setFiles({name: 'face.jpg', mimeType: 'image/jpeg', buffer});
}

export async function saveFacePhoto(page: Page) {
  await page.getByRole('checkbox').click();
  await getButton(page, 'Save photo').click();
}
