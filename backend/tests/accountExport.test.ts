import {beforeAll, expect, it, onTestFinished, vi} from 'vitest';

import {createTestDream, createTestUser} from './support/factories';
import {
  createPopulatedAccount,
  listUserTables,
  OTHER_USER_BODY,
} from './support/populatedAccount';
import {sendRequest, setUpTestServer} from './support/testServer';

setUpTestServer({hasWorker: false});

/** The user tables that have no section in the export, each with the reason. */
const OMITTED_TABLES = {
  dream_tombstones: 'Only the ids of deleted dreams',
  passkey_challenges: 'Credentials',
  push_tokens: 'Credentials',
  sessions: 'Credentials',
  users: 'Exported as the `user` object',
};

let account;
let accountExport;

async function fetchExport(user) {
  return (await sendRequest(user, 'GET', '/me/export')).body;
}

function convertToCamelCase(name: string) {
  return name.replace(/_(\w)/g, (_match, letter) => letter.toUpperCase());
}

beforeAll(async () => {
  account = await createPopulatedAccount();
  accountExport = await fetchExport(account.user);
});

it('has a format version and the profile', () => {
  expect(accountExport).toMatchObject({
    formatVersion: 1,
    user: {email: account.user.email},
  });
});

it('has the rows of every user table that is not omitted for a reason', async () => {
  const missingTables = (await listUserTables()).filter(
    name =>
      !(name in OMITTED_TABLES) &&
      !accountExport[convertToCamelCase(name)]?.length,
  );

  expect(missingTables).toEqual([]);
});

it('has no credentials', () => {
  const {user, receipt, pushToken, authenticator} = account;

  for (const secret of [user.token, receipt, pushToken, authenticator.id]) {
    expect(JSON.stringify(accountExport)).not.toContain(secret);
  }
});

it("has neither a friend's dream nor their address", () => {
  expect(JSON.stringify(accountExport)).not.toContain(OTHER_USER_BODY);
  expect(JSON.stringify(accountExport)).not.toContain(account.otherUser.email);
});

it('does not reveal who blocked, reported or reacted to the user', async () => {
  expect(await fetchExport(account.otherUser)).toMatchObject({
    blocks: [],
    reports: [],
    reactions: [],
  });
});

it('has no rows for a new account', async () => {
  const sections = Object.values(await fetchExport(await createTestUser()));

  expect(sections.filter(Array.isArray).flat()).toEqual([]);
});

it('keeps the date of a dream saved at 04:00 in Tokyo when exported in Los Angeles', async () => {
  const user = await createTestUser();
  await createTestDream(user, {
    dreamDate: '2026-03-14',
    createdAt: '2026-03-14T19:00:00.000Z',
  });
  vi.stubEnv('TZ', 'America/Los_Angeles');
  onTestFinished(() => vi.unstubAllEnvs());

  expect((await fetchExport(user)).dreams[0].dreamDate).toBe('2026-03-14');
});
