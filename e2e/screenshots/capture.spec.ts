import {expect} from '@playwright/test';

import {
  getBodyField,
  getButton,
  getText,
  openApp,
  recordAudio,
  setRating,
  startRecording,
} from '../support/app';
import {captureScreen, test} from '../support/screenshots';

test.beforeEach(async ({page, api}) => {
  await openApp(page, await api.createUser());
  await getButton(page, 'New Dream').click();
});

test('voice capture', async ({page, setFakeMode}) => {
  await captureScreen(page, 'editor-empty');
  await startRecording(page, 4);
  await captureScreen(page, 'editor-recording');
  await getButton(page, 'Discard recording').click();
  await captureScreen(page, 'editor-discard-recording');
  await getButton(page, 'Keep recording').click();
  await getButton(page, 'Done, stop recording').click();
  await expect(getBodyField(page)).not.toBeEmpty();

  await setFakeMode('transcription', 'succeed', 8000);
  await recordAudio(page, 2);
  for (const [label, rating] of [
    ['Mood', 4],
    ['Sleep quality', 3],
    ['Vividness', 5],
    ['Intensity', 2],
  ] as const) {
    await setRating(page, label, rating);
  }
  await getButton(page, 'Add tag').click();
  await page.getByLabel('Tags').fill('library, recurring');
  await page.keyboard.press('Enter');
  await getBodyField(page).scrollIntoViewIfNeeded();
  await captureScreen(page, 'editor-transcribing');

  await getButton(page, /^Dream date/).click();
  await captureScreen(page, 'editor-date');
  await getButton(page, 'Cancel').click();
  await getButton(page, 'Save dream').click();
  await captureScreen(page, 'detail-transcribing');
});

test('denied microphone and restored draft', async ({page, context}) => {
  await context.clearPermissions();
  await context.grantPermissions([]);
  await getButton(page, 'Start recording').click();
  await getBodyField(page).fill('A lighthouse that shone only for moths');
  await expect(getButton(page, 'Open Settings')).toBeVisible();
  await captureScreen(page, 'editor-microphone-denied');

  await getButton(page, 'Close').click();
  await getButton(page, 'New Dream').click();
  await captureScreen(page, 'editor-restored-draft');
});

test('failed transcription', async ({page, setFakeMode}) => {
  await setFakeMode('transcription', 'fail');
  await recordAudio(page, 1);
  await getButton(page, 'Save dream').click();
  await expect(getText(page, 'This dream needs a few words')).toBeVisible();
  await captureScreen(page, 'detail-transcription-failed');
});

test('text over the limit', async ({page}) => {
  await getBodyField(page).fill(
    'The corridor went on, and each door was a year. '.repeat(115),
  );
  await page
    .getByLabel('Title')
    .fill(
      'The very long corridor where every door was a year that I had almost forgotten',
    );
  await captureScreen(page, 'editor-too-long');
  await getButton(page, 'Save dream').click();
  await expect(getButton(page, 'Split into two dreams')).toBeVisible();
  await captureScreen(page, 'detail-too-long');
});
