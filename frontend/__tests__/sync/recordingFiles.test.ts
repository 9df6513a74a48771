import {randomUUID} from 'node:crypto';
import {expect} from 'vitest';

import {listLatestRecordings} from '@/sync/record/recordings';

import {
  listServerDreams,
  listStoredKeys,
} from '../../../backend/tests/support/factories';
import {queryRows} from '../../../backend/tests/support/testServer';
import {failFirstRequests} from '../support/faultProxy';
import {
  BODY,
  it,
  listServerBodies,
  setUpSyncBackend,
} from '../support/syncTest';

setUpSyncBackend();

it('keeps an uploaded file in the document directory until a dream lists its key', async ({
  device,
}) => {
  await device.recordSpeech(randomUUID(), BODY);

  await device.syncUntilIdle();

  expect(device.files.documents.size).toBe(1);
});

it('moves the file to the cache once a dream lists its key', async ({
  device,
}) => {
  await device.saveDream({speech: BODY});

  await device.syncUntilIdle();

  expect(device.files).toMatchObject({documents: {size: 0}, cache: {size: 1}});
});

it('deletes the cached file with its dream', async ({device}) => {
  const id = await device.saveDream({speech: BODY});
  await device.syncUntilIdle();

  await device.journal.deleteDream(id);
  await device.syncUntilIdle();

  expect(device.files.cache.size).toBe(0);
});

it('keeps the text when a recording is deleted', async ({device, user}) => {
  const id = await device.saveDream({speech: BODY});
  await device.syncUntilIdle();
  await device.journal.openDraft(id);

  await device.journal.removeDraftRecording(
    id,
    listLatestRecordings(device.getRecord(id))[0].id,
  );
  await device.journal.saveDraft(id);
  await device.syncUntilIdle();

  expect(await listServerDreams(user)).toMatchObject([
    {body: BODY, recordings: []},
  ]);
});

it('stores one audio file when the upload response is lost three times', async ({
  device,
}) => {
  const previousFileCount = listStoredKeys().length;
  device.network.setFaults(
    failFirstRequests('POST /media', 'lose_response', 3),
  );
  await device.saveDream({speech: BODY});

  await device.syncUntilIdle();

  expect(listStoredKeys()).toHaveLength(previousFileCount + 1);
});

it('syncs a dream after the app is killed during its upload', async ({
  device,
  user,
}) => {
  const upload = new Promise(resolve =>
    device.network.setFaults(
      failFirstRequests('POST /media', {onResponse: resolve}),
    ),
  );
  await device.saveDream({speech: BODY});
  await upload;

  await device.restartApp();
  await device.syncUntilIdle();

  expect(await listServerBodies(user)).toEqual([BODY]);
});

it('keeps the file and reports the reason when the upload is refused', async ({
  device,
}) => {
  device.network.setFaults(
    route =>
      route === 'POST /media' && {
        status: 413,
        body: '<html>Request Entity Too Large</html>',
      },
  );
  const id = await device.saveDream({speech: BODY});

  await device.syncUntilIdle();

  expect(device.getRecord(id).rejection.code).toBe('payload_too_large');
  expect(device.files.documents.size).toBe(1);
});

async function createDraftWithPurgedUpload(device, user) {
  const id = randomUUID();
  await device.recordSpeech(id, BODY);
  await device.syncUntilIdle();
  await queryRows('delete from uploads where user_id = $1', [user.id]);
  return id;
}

it('uploads the file again when the server has purged it', async ({
  device,
  user,
}) => {
  const id = await createDraftWithPurgedUpload(device, user);

  await device.journal.saveDraft(id);
  await device.syncUntilIdle();

  expect(await listServerDreams(user)).toMatchObject([
    {body: BODY, recordings: [{durationMs: 20_000}]},
  ]);
});

it('drops a purged recording with a notice when no file remains', async ({
  device,
  user,
}) => {
  const id = await createDraftWithPurgedUpload(device, user);
  device.files.documents.clear();

  await device.journal.saveDraft(id);
  await device.syncUntilIdle();

  expect(device.getRecord(id)).toMatchObject({
    notice: 'recording_missing',
    snapshot: {body: BODY, recordings: []},
  });
});
