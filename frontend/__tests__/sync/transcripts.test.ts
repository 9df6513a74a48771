import {randomUUID} from 'node:crypto';
import {expect} from 'vitest';

import {listLatestRecordings} from '@/sync/record/recordings';
import {getSyncStatus} from '@/sync/record/syncStatus';

import {
  createTestAudio,
  testAudioTranscriber,
} from '../../../backend/tests/support/audio';
import {
  listServerDreams,
  transcribeAudio,
  uploadFile,
} from '../../../backend/tests/support/factories';
import {server} from '../../../backend/tests/support/testServer';
import {failFirstRequests} from '../support/faultProxy';
import {
  BODY,
  it,
  listServerBodies,
  OTHER_BODY,
  setUpSyncBackend,
} from '../support/syncTest';

const LONG_SPEECH = 'The corridor went on again. '.repeat(200).trim();

setUpSyncBackend();

function makeTranscriberFail() {
  server.dependencies.transcriber = {
    transcribeAudio: () => Promise.reject(new Error('Injected failure')),
  };
}

it('appends the transcript once after a failed request and a restart', async ({
  device,
  user,
}) => {
  device.network.setFaults(
    route => route === 'POST /transcribe' && 'lose_response',
  );
  await device.saveDream({body: BODY, speech: OTHER_BODY});
  await device.journal.syncAllRecords();
  await device.restartApp();
  device.network.setOffline(false);

  await device.syncUntilIdle();

  expect(await listServerBodies(user)).toEqual([`${BODY}\n\n${OTHER_BODY}`]);
});

it('keeps polling after one poll fails', async ({device, user}) => {
  device.network.setFaults(
    failFirstRequests('GET /transcribe', 'lose_request'),
  );
  await device.saveDream({speech: BODY});

  await device.syncUntilIdle();

  expect(await listServerBodies(user)).toEqual([BODY]);
});

it('appends transcripts in recording order when the later one is ready first', async ({
  device,
  user,
}) => {
  const id = randomUUID();
  device.network.setOffline(true);
  await device.journal.openDraft(id);
  await device.journal.editDraft(id, {body: 'A'});
  await device.recordSpeech(id, 'B');
  await device.journal.editDraft(id, {body: 'A C'});
  const {recordingId} = await device.recordSpeech(id, 'D');
  const upload = await uploadFile(user, createTestAudio('D'), {
    id: recordingId,
  });
  await transcribeAudio(user, upload.body.storageKey);
  device.network.setOffline(false);

  await device.syncUntilIdle();

  expect(device.listBodies()).toEqual(['A C\n\nB\n\nD']);
});

it('adds no text and keeps the audio when there is no speech', async ({
  device,
  user,
}) => {
  await device.saveDream({body: BODY, speech: ''});

  await device.syncUntilIdle();

  expect(await listServerDreams(user)).toMatchObject([
    {body: BODY, recordings: [{durationMs: 20_000}]},
  ]);
});

it.for([
  {speech: 'A cat...', expectedStatus: 'text_too_short'},
  {speech: LONG_SPEECH, expectedStatus: 'text_too_long'},
])(
  'keeps a transcript whole on the device with status $expectedStatus',
  async ({speech, expectedStatus}, {device}) => {
    const id = await device.saveDream({speech});

    await device.syncUntilIdle();
    await device.restartApp();

    expect(device.listBodies()).toEqual([speech]);
    expect(getSyncStatus(device.getRecord(id))).toBe(expectedStatus);
  },
);

it('syncs every word of a long transcript once it is split', async ({
  device,
  user,
}) => {
  const id = await device.saveDream({speech: LONG_SPEECH});
  await device.syncUntilIdle();

  await device.journal.splitDream(id);
  await device.syncUntilIdle();

  expect((await listServerBodies(user)).join(' ')).toBe(LONG_SPEECH);
});

it('stops requesting a transcription after three failures', async ({
  device,
}) => {
  makeTranscriberFail();
  const id = await device.saveDream({speech: BODY});

  await device.syncUntilIdle();

  expect(
    device.network.routes.filter(route => route === 'POST /transcribe'),
  ).toHaveLength(3);
  expect(listLatestRecordings(device.getRecord(id))).toMatchObject([
    {transcriptStatus: 'failed'},
  ]);
});

it('syncs the typed text when transcription is unavailable', async ({
  device,
  user,
}) => {
  server.dependencies.transcriber = null;
  await device.saveDream({body: BODY, speech: OTHER_BODY});

  await device.syncUntilIdle();

  expect(await listServerBodies(user)).toEqual([BODY]);
});

it('adds a failed transcript to the synced dream on retry', async ({
  device,
  user,
}) => {
  makeTranscriberFail();
  const id = await device.saveDream({body: BODY, speech: OTHER_BODY});
  await device.syncUntilIdle();
  server.dependencies.transcriber = testAudioTranscriber;

  await device.journal.retryRecord(id);
  await device.syncUntilIdle();

  expect(await listServerBodies(user)).toEqual([`${BODY}\n\n${OTHER_BODY}`]);
});
