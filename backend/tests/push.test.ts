import {randomUUID} from 'node:crypto';
import {beforeEach, expect, it} from 'vitest';

import {deliverPush, enqueuePush} from '../src/services/push/pushDelivery';
import {listPushTokens} from '../src/services/push/pushTokens';
import {createTestUser} from './support/factories';
import {
  createErrorMatcher,
  queryRows,
  sendRequest,
  server,
  setUpTestServer,
} from './support/testServer';

setUpTestServer();

const RECAP_READY = {type: 'recap_ready', recapId: randomUUID()};
const FRIEND_REQUEST = {type: 'friend_request'};

let user;
let deviceToken: string;

function registerToken(session, token: string) {
  return sendRequest(session, 'POST', '/me/push-token', {
    platform: 'ios',
    token,
  });
}

async function notifyUser(event) {
  await enqueuePush(server.dependencies.database, user.id, event);
  await expect
    .poll(() =>
      queryRows(
        `select from graphile_worker.jobs where task_identifier = 'send-push'`,
      ),
    )
    .toEqual([]);
}

function listEvents(token = deviceToken) {
  return server.fakes.push.listMessages(token).map(({event}) => event);
}

beforeEach(async () => {
  user = await createTestUser();
  deviceToken = randomUUID();
  await registerToken(user, deviceToken);
});

it("sends an event to each of the user's devices", async () => {
  const otherToken = randomUUID();
  await registerToken(await createTestUser(user.email), otherToken);

  await notifyUser(RECAP_READY);

  expect([listEvents(), listEvents(otherToken)]).toEqual([
    [RECAP_READY],
    [RECAP_READY],
  ]);
});

it('sends once to a token that was registered twice', async () => {
  await registerToken(user, deviceToken);

  await notifyUser(RECAP_READY);

  expect(listEvents()).toHaveLength(1);
});

it.each([
  ['isRecapReadyEnabled', FRIEND_REQUEST],
  ['isFriendRequestEnabled', RECAP_READY],
])(
  'sends only the other event when %s is false',
  async (name, expectedEvent) => {
    await sendRequest(user, 'PATCH', '/me/notifications', {[name]: false});

    await notifyUser(RECAP_READY);
    await notifyUser(FRIEND_REQUEST);

    expect(listEvents()).toEqual([expectedEvent]);
  },
);

it('keeps a setting that a later update omits', async () => {
  await sendRequest(user, 'PATCH', '/me/notifications', {
    isRecapReadyEnabled: false,
  });

  const {body} = await sendRequest(user, 'PATCH', '/me/notifications', {});

  expect(body).toEqual({
    isRecapReadyEnabled: false,
    isFriendRequestEnabled: true,
  });
});

it('sends nothing after sign-out', async () => {
  await sendRequest(user, 'DELETE', '/auth/session');

  await notifyUser(RECAP_READY);

  expect(listEvents()).toEqual([]);
});

it('sends nothing to a token that the session has replaced', async () => {
  await registerToken(user, randomUUID());

  await notifyUser(RECAP_READY);

  expect(listEvents()).toEqual([]);
});

it('drops a queued push once another account uses the device', async () => {
  const [{id}] = await listPushTokens(server.dependencies.database, user.id);
  await registerToken(await createTestUser(), deviceToken);

  await deliverPush(server.dependencies, {
    userId: user.id,
    pushTokenId: id,
    event: RECAP_READY,
  });

  expect(listEvents()).toEqual([]);
});

it.each([
  ['unregistered', 0],
  ['refused', 1],
])('after status=%s, keeps tokenCount=%i', async (status, expectedCount) => {
  server.dependencies.pushSenders = {ios: {sendPush: async () => ({status})}};

  await notifyUser(RECAP_READY);

  expect(
    await listPushTokens(server.dependencies.database, user.id),
  ).toHaveLength(expectedCount);
});

it.each(['', 'a/b', 'a\0'])('refuses token=%j', async token => {
  expect(await registerToken(user, token)).toMatchObject(
    createErrorMatcher(400, 'validation_failed', {field: 'token'}),
  );
});

it('notifies the addressee of a friend request', async () => {
  await sendRequest(await createTestUser(), 'POST', '/friendships', {
    addresseeId: user.id,
  });

  await expect.poll(listEvents).toEqual([FRIEND_REQUEST]);
});
