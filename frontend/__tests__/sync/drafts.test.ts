import {randomUUID} from 'node:crypto';
import {expect} from 'vitest';

import {getLatestFields} from '@/sync/record/record';
import {listLatestRecordings} from '@/sync/record/recordings';

import {createTestAudio} from '../../../backend/tests/support/audio';
import {listServerDreams} from '../../../backend/tests/support/factories';
import {
  BODY,
  it,
  listServerBodies,
  OTHER_BODY,
  setUpSyncBackend,
} from '../support/syncTest';

setUpSyncBackend();

async function startDraft(device, fields = {}, id = randomUUID()) {
  await device.journal.openDraft(id);
  await device.journal.editDraft(id, fields);
  return id;
}

it('restores every field of a draft after a kill', async ({device}) => {
  const fields = {
    title: 'Boat',
    body: BODY,
    dreamDate: '2026-03-01',
    tags: ['sea'],
    mood: 1,
    sleepQuality: 2,
    vividness: 3,
    intensity: 4,
  };
  await startDraft(device, fields);

  await device.restartApp();

  expect(device.journal.index.getListedRecords().map(getLatestFields)).toEqual([
    fields,
  ]);
});

it('keeps the date of a draft that is reopened on a later day', async ({
  device,
}) => {
  device.currentTime = new Date(2026, 2, 15, 4);
  const id = await startDraft(device, {body: BODY});
  device.currentTime = new Date(2026, 2, 17, 9);
  await device.restartApp();

  await device.journal.openDraft(id);

  expect(getLatestFields(device.getRecord(id)).dreamDate).toBe('2026-03-14');
});

it('does not send an unsaved draft', async ({device, user}) => {
  await startDraft(device, {body: BODY});

  await device.syncUntilIdle();

  expect(await listServerDreams(user)).toEqual([]);
});

it('stores nothing for a draft that is closed unmodified', async ({device}) => {
  await device.journal.closeDraft(await startDraft(device));

  expect(device.storage.values.size).toBe(0);
});

it('does not recreate a saved draft on a late autosave', async ({device}) => {
  const id = await device.saveDream({body: BODY});

  await device.journal.editDraft(id, {body: OTHER_BODY});
  await device.restartApp();

  expect(device.listBodies()).toEqual([BODY]);
});

it('deletes the recording files of a discarded draft', async ({device}) => {
  const id = await startDraft(device);
  await device.recordSpeech(id, BODY);

  await device.journal.discardDraft(id);

  expect(device.files.documents.size).toBe(0);
});

it('restores a removed recording when the edit is discarded', async ({
  device,
}) => {
  const id = await device.saveDream({speech: BODY});
  await device.syncUntilIdle();
  const recordings = listLatestRecordings(device.getRecord(id));
  await device.journal.openDraft(id);
  await device.journal.removeDraftRecording(id, recordings[0].id);

  await device.journal.discardDraft(id);

  expect(listLatestRecordings(device.getRecord(id))).toEqual(recordings);
});

it("keeps a saved recording's transcript when the edit that received it is discarded", async ({
  device,
  user,
}) => {
  device.network.setOffline(true);
  const id = await device.saveDream({speech: BODY});
  await startDraft(device, {body: 'Discarded words'}, id);
  device.network.setOffline(false);
  await device.syncUntilIdle();

  await device.journal.discardDraft(id);
  await device.syncUntilIdle();

  expect(await listServerBodies(user)).toEqual([BODY]);
});

it('syncs a saved voice dream while an unsaved edit of it exists', async ({
  device,
  user,
}) => {
  device.network.setOffline(true);
  await startDraft(device, {mood: 4}, await device.saveDream({speech: BODY}));
  device.network.setOffline(false);

  await device.syncUntilIdle();

  expect(await listServerDreams(user)).toMatchObject([
    {body: BODY, mood: null},
  ]);
});

it('deletes a dream whose draft began before its own create', async ({
  device,
  user,
}) => {
  device.network.setOffline(true);
  const id = await startDraft(
    device,
    {mood: 4},
    await device.saveDream({body: BODY}),
  );
  device.network.setOffline(false);
  await device.syncUntilIdle();

  await device.journal.deleteDream(id);
  await device.syncUntilIdle();

  expect(await listServerDreams(user)).toEqual([]);
});

it('transcribes only the replacement of a recording that the draft removed', async ({
  device,
  user,
}) => {
  device.network.setOffline(true);
  const id = await startDraft(
    device,
    {},
    await device.saveDream({speech: BODY}),
  );
  await device.journal.removeDraftRecording(
    id,
    listLatestRecordings(device.getRecord(id))[0].id,
  );
  await device.recordSpeech(id, OTHER_BODY);
  device.network.setOffline(false);
  await device.syncUntilIdle();

  await device.journal.saveDraft(id);
  await device.syncUntilIdle();

  expect(await listServerBodies(user)).toEqual([OTHER_BODY]);
});

async function killDuringRecording(device, audio: Buffer) {
  const id = await startDraft(device);
  await device.journal.beginRecording(id, randomUUID(), 'Audio/killed.aac');
  device.files.documents.set('Audio/killed.aac', audio);
  await device.restartApp();
  return id;
}

it('recovers the duration of a recording that was killed at 40 seconds', async ({
  device,
}) => {
  const id = await killDuringRecording(device, Buffer.alloc(40 * 8000));

  expect(listLatestRecordings(device.getRecord(id))).toMatchObject([
    {durationMs: 40_000},
  ]);
});

it('transcribes a recording that was in progress at a kill', async ({
  device,
}) => {
  await killDuringRecording(device, createTestAudio(BODY));

  await device.syncUntilIdle();

  expect(device.listBodies()).toEqual([BODY]);
});

it('drops a recording that was killed before any audio was written', async ({
  device,
}) => {
  await killDuringRecording(device, Buffer.alloc(0));

  expect(device.listBodies()).toEqual([]);
});
