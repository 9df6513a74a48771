import {randomUUID} from 'node:crypto';
import {afterEach, beforeEach, expect} from 'vitest';

import {createSessionStore} from '@/store/sessionStore';
import {getLatestFields} from '@/sync/record/record';

import {
  createTestDream,
  createTestUser,
} from '../../../backend/tests/support/factories';
import {sendRequest} from '../../../backend/tests/support/testServer';
import {createFakeRecorder} from '../support/fakeRecorder';
import {
  CAPTIVE_PORTAL,
  createErrorFault,
  failFirstRequests,
} from '../support/faultProxy';
import {createMemoryStorage} from '../support/memoryStorage';
import {
  BODY,
  it,
  listServerBodies,
  OTHER_BODY,
  setUpSyncBackend,
} from '../support/syncTest';

setUpSyncBackend();

let adapters;
let sessionStore;

const getSession = () => sessionStore.getState();

async function restartApp() {
  await sessionStore?.getState().account?.closeAccount();
  sessionStore = createSessionStore(adapters, () => 'en');
  await getSession().restoreSession();
  await getSession().account?.refreshAccount();
}

async function signInAs({token, ...user}) {
  await getSession().signIn({token, user});
  await getSession().account.refreshAccount();
}

async function saveDream(body: string) {
  const {journal} = getSession().account;
  const id = randomUUID();
  await journal.openDraft(id);
  await journal.editDraft(id, {body});
  await journal.saveDraft(id);
}

function listBodies() {
  return getSession()
    .account.journal.index.getListedRecords()
    .map(record => getLatestFields(record).body);
}

async function expireSessionWithPendingDream(user) {
  await sendRequest(user, 'DELETE', '/auth/session');
  await saveDream(OTHER_BODY);
  await expect.poll(() => getSession().hasSessionExpired).toBe(true);
}

beforeEach(async ({device, user}) => {
  adapters = {
    apiBaseUrl: device.network.url,
    keyValueStorage: device.storage,
    secureStorage: createMemoryStorage(),
    recordingFiles: device.files,
    recorder: createFakeRecorder(device.files),
    clearFileCaches: async () => {},
    createId: randomUUID,
    createBilling: () => ({}),
    push: {setEnabled: async () => {}},
  };
  await createTestDream(user, {body: BODY});
  await restartApp();
  await signInAs(user);
});

afterEach(() => getSession().account?.closeAccount());

it('syncs a pending dream when the same user signs in after a 401', async ({
  user,
}) => {
  await expireSessionWithPendingDream(user);
  const newSession = await createTestUser(user.email);

  await signInAs(newSession);

  expect(await listServerBodies(newSession)).toEqual([BODY, OTHER_BODY]);
});

it("neither shows nor uploads another account's pending dream", async ({
  user,
}) => {
  await expireSessionWithPendingDream(user);
  const otherUser = await createTestUser();

  await signInAs(otherUser);

  expect(listBodies()).toEqual([]);
  expect(await listServerBodies(otherUser)).toEqual([]);
});

it('keeps only unsynced dreams in storage after sign-out', async ({device}) => {
  device.network.setOffline(true);
  await saveDream(OTHER_BODY);

  await getSession().signOut();

  expect([...device.storage.values.values()]).toEqual([
    expect.stringContaining(OTHER_BODY),
  ]);
});

it('keeps a failed transcript for a retry after sign-out', async ({
  otherDevice,
  user,
}) => {
  otherDevice.network.setFaults(
    failFirstRequests(
      'POST /transcribe',
      createErrorFault(503, 'capability_unavailable'),
    ),
  );
  const id = await otherDevice.saveDream({
    body: OTHER_BODY,
    speech: 'Spoken words',
  });
  await otherDevice.syncUntilIdle();
  await otherDevice.journal.closeJournal();
  await otherDevice.journal.clearSyncedData();
  await otherDevice.restartApp();

  await otherDevice.journal.retryRecord(id);
  await otherDevice.syncUntilIdle();

  expect(await listServerBodies(user)).toContain(
    `${OTHER_BODY}\n\nSpoken words`,
  );
});

it('pulls the whole journal again after sign-out and sign-in', async ({
  user,
}) => {
  await getSession().signOut();

  await signInAs(await createTestUser(user.email));

  expect(listBodies()).toEqual([BODY]);
});

it('revokes the token on sign-out', async ({user}) => {
  await getSession().signOut();

  await expect
    .poll(() => sendRequest(user, 'GET', '/me'))
    .toMatchObject({status: 401});
});

it.for(['GET /dreams', 'GET /me'])(
  'drops a response to %s that arrives after sign-out',
  async (route, {device, user}) => {
    await createTestDream(user);
    const {account, signOut} = getSession();
    device.network.setFaults(failFirstRequests(route, {onResponse: signOut}));

    await account.refreshAccount();

    await device.network.waitForActiveRequests();
    expect([
      ...device.storage.values,
      ...adapters.secureStorage.values,
    ]).toEqual([]);
  },
);

it.for([
  ['offline', 'lose_request'],
  ['behind a captive portal', CAPTIVE_PORTAL],
])(
  'stays signed in and shows the cache on a cold start %s',
  async ([, fault], {device}) => {
    device.network.setFaults(() => fault);

    await restartApp();

    expect(listBodies()).toEqual([BODY]);
  },
);

it('starts signed out with the queue intact when the secure store throws', async ({
  device,
}) => {
  device.network.setOffline(true);
  await saveDream(OTHER_BODY);
  adapters.secureStorage.getItem = () =>
    Promise.reject(new Error('Decryption failed'));

  await restartApp();

  expect(getSession().account).toBeNull();
  expect([...device.storage.values.values()]).toContainEqual(
    expect.stringContaining(OTHER_BODY),
  );
});

it('retries by timer, with no user action, when the server returns', async ({
  device,
  user,
}) => {
  device.network.setFaults(failFirstRequests('POST /dreams', 'lose_request'));

  await saveDream(OTHER_BODY);

  await expect.poll(() => listServerBodies(user)).toEqual([BODY, OTHER_BODY]);
});
