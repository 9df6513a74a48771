import {analyses} from '../../src/db/tables/generation';
import {
  blocks,
  friendships,
  reactions,
  reports,
} from '../../src/db/tables/social';
import {
  createAuthenticator,
  createRegistration,
  registerPasskey,
} from './authenticator';
import {createFakeReceipt, submitReceipt} from './billing';
import {
  configureTestUser,
  createTestDream,
  createTestUser,
  uploadTestAudio,
} from './factories';
import {insertReadyMedia} from './media';
import {queryRows, sendRequest, server} from './testServer';

export const OTHER_USER_BODY = 'This dream belongs to a different account.';

async function addJournalData(user) {
  const audioKey = await uploadTestAudio(user);
  await sendRequest(user, 'POST', '/transcribe', {audioKey});
  const dream = await createTestDream(user, {
    recordings: [{audioKey, durationMs: 1000}],
  });
  const deletedDream = await createTestDream(user);
  await sendRequest(user, 'DELETE', `/dreams/${deletedDream.id}`);
  await insertReadyMedia(dream);
  await insertReadyMedia(dream, {
    kind: 'recap',
    dreamId: null,
    month: '2026-03',
  });
  await server.dependencies.database
    .insert(analyses)
    .values({userId: user.id, scope: 'history', status: 'ready'});
  await configureTestUser(user, {usage: {images: 1}});
}

async function addSocialData({id}, otherUser) {
  const {database} = server.dependencies;
  const {id: dreamId} = await createTestDream(otherUser, {
    body: OTHER_USER_BODY,
  });
  await database
    .insert(friendships)
    .values({requesterId: otherUser.id, addresseeId: id, status: 'accepted'});
  await database
    .insert(blocks)
    .values({blockerId: id, blockedId: otherUser.id});
  await database.insert(reactions).values({dreamId, userId: id});
  await database
    .insert(reports)
    .values({dreamId, reporterId: id, reason: 'Spam'});
}

/** Creates a user who has a row in every table that refers to users. */
export async function createPopulatedAccount() {
  const user = await createTestUser();
  const otherUser = await createTestUser();
  const authenticator = createAuthenticator();
  const receipt = createFakeReceipt(user);
  const pushToken = `push-${user.id}`;
  await addJournalData(user);
  await addSocialData(user, otherUser);
  await submitReceipt(user, 'android', receipt);
  await registerPasskey(user, authenticator);
  await createRegistration(user, createAuthenticator());
  await sendRequest(user, 'POST', '/me/push-token', {
    platform: 'ios',
    token: pushToken,
  });
  await sendRequest(user, 'PATCH', '/me/notifications', {
    isRecapReadyEnabled: false,
  });
  return {user, otherUser, authenticator, receipt, pushToken};
}

/** The tables that hold no account's data, each with the reason. */
const TABLES_WITHOUT_USER_DATA = {
  country_theme_stats: 'Counts by country, rebuilt hourly',
  rate_limits: 'Keyed hashes that expire within an hour',
  sign_in_codes: 'Keyed hashes that expire within 10 minutes',
  worker_heartbeats: 'Process identifiers',
};

/** Reads the database's catalogue, so a new table counts as user data by default. */
export async function listUserTables(): Promise<string[]> {
  const rows = await queryRows(
    `select tablename from pg_tables where schemaname = 'public'`,
  );
  return rows
    .map(row => row.tablename)
    .filter(name => !(name in TABLES_WITHOUT_USER_DATA));
}
