import {addDays} from 'date-fns/addDays';
import {beforeEach, expect, it} from 'vitest';

import {
  createTestDream,
  createTestUser,
  listStoredKeys,
  runDevJob,
  uploadTestAudio,
} from './support/factories';
import {
  sendRequest,
  setServerTime,
  setUpTestServer,
} from './support/testServer';

setUpTestServer({hasWorker: false});

let user;
let audioKey: string;

beforeEach(async () => {
  user = await createTestUser();
  audioKey = await uploadTestAudio(user);
});

function createVoiceDream() {
  return createTestDream(user, {recordings: [{audioKey, durationMs: 1000}]});
}

async function purgeAfterDays(dayCount: number) {
  setServerTime(addDays(new Date(), dayCount));
  await runDevJob('purge-deleted-data');
}

it('keeps an unreferenced upload for 7 days', async () => {
  await purgeAfterDays(6);

  expect(listStoredKeys()).toContain(audioKey);
});

it('purges an upload that was unreferenced for more than 7 days', async () => {
  await purgeAfterDays(8);

  expect(listStoredKeys()).not.toContain(audioKey);
});

it('keeps audio that a dream references', async () => {
  await createVoiceDream();

  await purgeAfterDays(100);

  expect(listStoredKeys()).toContain(audioKey);
});

it('keeps audio that another dream shares with a deleted dream', async () => {
  const {id} = await createVoiceDream();
  await createVoiceDream();
  await sendRequest(user, 'DELETE', `/dreams/${id}`);

  await purgeAfterDays(100);

  expect(listStoredKeys()).toContain(audioKey);
});

it('counts the 7 days from the removal of the last reference', async () => {
  const {id} = await createVoiceDream();
  setServerTime(addDays(new Date(), 30));
  await sendRequest(user, 'DELETE', `/dreams/${id}`);

  await purgeAfterDays(33);

  expect(listStoredKeys()).toContain(audioKey);
});

it('purges a recording that an edit removed', async () => {
  const {id} = await createVoiceDream();
  await sendRequest(user, 'PATCH', `/dreams/${id}`, {
    baseRevision: 1,
    recordings: [],
  });

  await purgeAfterDays(8);

  expect(listStoredKeys()).not.toContain(audioKey);
});
