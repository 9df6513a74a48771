import {expect} from '@playwright/test';

import {CANNED_TRANSCRIPT} from '../../dev/server/fakes/fakeTranscriber';
import {
  getBodyField,
  getButton,
  getText,
  openApp,
  recordAudio,
  saveTypedDream,
  setRating,
  startRecording,
} from '../support/app';
import {test} from '../support/fixtures';

const FIFTY_CHARACTERS = 'I kept a small grey cloud as a pet in my own attic';

let session;

test.beforeEach(async ({page, api}) => {
  session = await api.createUser();
  await openApp(page, session);
  await expect(getText(page, 'Log your first dream')).toBeVisible();
});

test('saves a first typed dream as private and lists it in Journal', async ({
  page,
  api,
}) => {
  await getButton(page, 'New Dream').click();
  await getBodyField(page).pressSequentially(FIFTY_CHARACTERS);
  await setRating(page, 'Mood', 4);

  await getButton(page, 'Save dream').click();

  await expect(page.getByLabel('Mood: 4 of 5')).toBeVisible();
  await expect(getText(page, FIFTY_CHARACTERS)).toBeVisible();
  await expect(getText(page, 'Private')).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(page.getByTestId('dream-card')).toHaveCount(1);
  await expect
    .poll(() => api.listDreams(session))
    .toMatchObject([
      {body: FIFTY_CHARACTERS, mood: 4, vividness: null, visibility: 'private'},
    ]);
});

test('puts an editable transcript of a 20-second recording in the text box', async ({
  page,
  api,
  setFakeMode,
}) => {
  await setFakeMode('transcription', 'succeed', 2000);
  await getButton(page, 'New Dream').click();

  await recordAudio(page, 20);

  await expect(getText(page, 'Transcribing…')).toBeVisible();
  await expect(getBodyField(page)).toHaveValue(CANNED_TRANSCRIPT);
  await getBodyField(page).fill(`${CANNED_TRANSCRIPT} Then I woke.`);
  await getButton(page, 'Save dream').click();
  await expect
    .poll(() => api.listDreams(session))
    .toMatchObject([
      {body: `${CANNED_TRANSCRIPT} Then I woke.`, inputMode: 'voice'},
    ]);
});

test('shows a notice and keeps text entry working when the microphone is denied', async ({
  page,
  context,
  api,
}) => {
  await context.clearPermissions();
  await context.grantPermissions([]);
  await getButton(page, 'New Dream').click();

  await getButton(page, 'Start recording').click();

  await expect(
    getText(page, 'Moonwake can’t use your microphone'),
  ).toBeVisible();
  await expect(getButton(page, 'Open Settings')).toBeVisible();
  await getBodyField(page).fill(FIFTY_CHARACTERS);
  await getButton(page, 'Save dream').click();
  await expect.poll(() => api.listDreams(session)).toHaveLength(1);
});

test('marks an offline dream as pending and syncs it on reconnect', async ({
  page,
  context,
  api,
}) => {
  await context.setOffline(true);
  await saveTypedDream(page, FIFTY_CHARACTERS);
  await expect(getText(page, 'Pending sync')).toBeVisible();
  expect(await api.listDreams(session)).toEqual([]);

  await context.setOffline(false);

  await expect(getText(page, 'Pending sync')).toBeHidden();
  expect(await api.listDreams(session)).toMatchObject([
    {body: FIFTY_CHARACTERS},
  ]);
});

test('transcribes and creates an offline voice dream with no further tap', async ({
  page,
  context,
  api,
}) => {
  await context.setOffline(true);
  await getButton(page, 'New Dream').click();
  await recordAudio(page, 1);
  await getButton(page, 'Save dream').click();
  await expect(getText(page, 'Pending sync')).toBeVisible();

  await context.setOffline(false);

  await expect(getText(page, CANNED_TRANSCRIPT)).toBeVisible();
  await expect
    .poll(() => api.listDreams(session))
    .toMatchObject([{body: CANNED_TRANSCRIPT}]);
});

test('recovers a recording after the app is killed', async ({page}) => {
  await getButton(page, 'New Dream').click();
  await startRecording(page, 3);

  await page.goto('/');

  await getText(page, 'Draft').click();
  await expect(getBodyField(page)).toHaveValue(CANNED_TRANSCRIPT);
  await expect(getButton(page, 'Play recording 1')).toBeVisible();
});

test('starts recording on a long press of the centre button', async ({
  page,
}) => {
  await getButton(page, 'New Dream').click({delay: 900});

  await expect(page.getByRole('img', {name: 'Microphone level'})).toBeVisible();
});

test('plays a recording to its end', async ({page}) => {
  await getButton(page, 'New Dream').click();
  await recordAudio(page, 2);

  await getButton(page, 'Play recording 1').click();

  await expect(getButton(page, 'Pause recording 1')).toBeVisible();
  await expect(getButton(page, 'Play recording 1')).toBeVisible();
  await expect(page.getByRole('alert')).toBeHidden();
});
