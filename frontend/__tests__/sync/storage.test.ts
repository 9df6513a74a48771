import {randomUUID} from 'node:crypto';
import {expect} from 'vitest';

import {createTestDream} from '../../../backend/tests/support/factories';
import {BODY, it, OTHER_BODY, setUpSyncBackend} from '../support/syncTest';

setUpSyncBackend();

it('reports a failed read as an error', async ({device}) => {
  await device.saveDream({body: BODY});
  device.storage.failureCounts.read = 1;

  await device.restartApp();

  expect(device.journal.loadStore.getState().status).toBe('failed');
});

it('keeps three queued dreams when a fourth is saved after a failed read', async ({
  device,
}) => {
  device.network.setOffline(true);
  for (let index = 0; index < 3; index += 1) {
    await device.saveDream({body: BODY});
  }
  device.storage.failureCounts.read = 1;
  await device.restartApp();

  await device.saveDream({body: OTHER_BODY});
  await device.journal.syncAllRecords();

  expect(device.listBodies()).toHaveLength(4);
});

it('rejects Save and keeps the draft when the write fails', async ({
  device,
}) => {
  const id = randomUUID();
  await device.journal.openDraft(id);
  await device.journal.editDraft(id, {body: BODY});
  device.storage.failureCounts.write = 1;

  await expect(device.journal.saveDraft(id)).rejects.toThrow('write failure');

  expect(device.getRecord(id)).toMatchObject({
    changes: null,
    draft: {fields: {body: BODY}},
  });
});

it('keeps text that is typed while another write is in progress', async ({
  device,
}) => {
  const id = randomUUID();
  await device.journal.openDraft(id);
  const {multiSet} = device.storage;
  device.storage.multiSet = entries => {
    device.storage.multiSet = multiSet;
    void device.journal.editDraft(id, {body: BODY});
    return multiSet(entries);
  };

  await device.journal.beginRecording(id, randomUUID(), 'Audio/first.aac');

  expect(device.getRecord(id)).toMatchObject({
    draft: {fields: {body: BODY}},
    localRecordings: {length: 1},
  });
});

it('pulls a page again when its snapshots could not be written', async ({
  device,
  user,
}) => {
  await createTestDream(user, {body: BODY});
  device.storage.failureCounts.write = 1;
  await device.journal.pullRecords();

  await device.journal.pullRecords();

  expect(device.listBodies()).toEqual([BODY]);
});

it('does not overwrite a record with an unknown format version', async ({
  device,
  user,
}) => {
  const key = `account:${user.id}:dream:${(await createTestDream(user)).id}`;
  device.storage.values.set(key, '{"formatVersion":999}');
  await device.restartApp();

  await device.syncUntilIdle();

  expect(device.storage.values.get(key)).toBe('{"formatVersion":999}');
});

it('loads 3,000 dreams of 2 KB from a store that cannot read 2 MB', async ({
  device,
}) => {
  for (let index = 0; index < 3000; index += 1) {
    const id = randomUUID();
    await device.journal.openDraft(id);
    await device.journal.editDraft(id, {body: 'a'.repeat(2000)});
  }

  await device.restartApp();

  expect(device.listBodies()).toHaveLength(3000);
});
