import {addDays} from 'date-fns/addDays';
import {beforeEach, expect, it} from 'vitest';

import {signInWithPasskey} from './support/authenticator';
import {submitReceipt} from './support/billing';
import {
  createTestUser,
  listServerDreams,
  listStoredKeys,
  runDevJob,
  uploadTestAudio,
} from './support/factories';
import {
  createPopulatedAccount,
  listUserTables,
  OTHER_USER_BODY,
} from './support/populatedAccount';
import {
  queryRows,
  sendRequest,
  server,
  setServerTime,
  setUpTestServer,
} from './support/testServer';

setUpTestServer({hasWorker: false});

let account;
let storageKeys: string[];

beforeEach(async () => {
  const existingKeys = listStoredKeys();
  account = await createPopulatedAccount();
  storageKeys = listStoredKeys().filter(key => !existingKeys.includes(key));
});

async function deleteAccount() {
  expect((await sendRequest(account.user, 'DELETE', '/me')).status).toBe(204);
}

async function purgeAccount() {
  await deleteAccount();
  await runDevJob('purge-deleted-data');
}

/** Returns the tables in which any column holds the account's id, address or files. */
async function listReferringTables() {
  const pattern = [account.user.id, account.user.email, ...storageKeys].join(
    '|',
  );
  const tableNames = [];
  for (const name of await listUserTables()) {
    const rows = await queryRows(
      `select from "${name}" item where item::text ~ $1`,
      [pattern],
    );
    if (rows.length > 0) {
      tableNames.push(name);
    }
  }
  return tableNames;
}

function listRemainingFiles() {
  return listStoredKeys().filter(key => storageKeys.includes(key));
}

it('is tested with a row in every table that holds user data', async () => {
  expect(await listReferringTables()).toEqual(await listUserTables());
});

it('leaves no row that refers to the account', async () => {
  // A fake receipt contains the user id. Its row is kept until it expires.
  setServerTime(addDays(new Date(), 32));

  await purgeAccount();

  expect(await listReferringTables()).toEqual([]);
});

it("leaves none of the account's files", async () => {
  expect(listRemainingFiles()).toHaveLength(5);

  await purgeAccount();

  expect(listRemainingFiles()).toEqual([]);
});

it('purges the files on the next run after a storage failure', async () => {
  const {fileStorage} = server.dependencies;
  server.dependencies.fileStorage = {
    ...fileStorage,
    deleteFile: () => Promise.reject(new Error('Injected failure')),
  };
  await purgeAccount();
  server.dependencies.fileStorage = fileStorage;

  await runDevJob('purge-deleted-data');

  expect(listRemainingFiles()).toEqual([]);
});

it("keeps another user's dreams and files", async () => {
  const audioKey = await uploadTestAudio(account.otherUser);

  await purgeAccount();

  expect(listStoredKeys()).toContain(audioKey);
  expect(await listServerDreams(account.otherUser)).toMatchObject([
    {body: OTHER_USER_BODY},
  ]);
});

it('enqueues the purge', async () => {
  const query = `select from graphile_worker.jobs where task_identifier = 'purge-deleted-data'`;
  const previousJobs = await queryRows(query);

  await deleteAccount();

  expect(await queryRows(query)).toHaveLength(previousJobs.length + 1);
});

it("revokes another device's session at once", async () => {
  const otherSession = await createTestUser(account.user.email);

  await deleteAccount();

  expect((await sendRequest(otherSession, 'GET', '/me')).status).toBe(401);
});

it('disables passkeys at once', async () => {
  await deleteAccount();

  expect((await signInWithPasskey(account.authenticator)).status).toBe(400);
});

it('lets the address sign up as a new account before the purge', async () => {
  await deleteAccount();

  const newUser = await createTestUser(account.user.email);
  await runDevJob('purge-deleted-data');

  expect(newUser.id).not.toBe(account.user.id);
  expect(await listServerDreams(newUser)).toEqual([]);
});

it('lets another account restore the purchase at once', async () => {
  await deleteAccount();

  const {body} = await submitReceipt(
    account.otherUser,
    'android',
    account.receipt,
  );

  expect(body.tier).toBe('premium');
});
