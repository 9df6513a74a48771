import {expect, it} from 'vitest';

import {createFcmSender} from '../../src/adapters/pushSender/fcmSender';
import {startGoogleServer} from '../support/googleServer';

const MESSAGE = {title: 'Title', body: 'Body', event: {type: 'friend_request'}};

async function startFcmServer(status = 200, errorCode?: string) {
  const body = errorCode ? {error: {details: [{errorCode}]}} : {};
  const server = await startGoogleServer('firebase.messaging', () =>
    Response.json(body, {status}),
  );
  const sender = createFcmSender(server.url, server.serviceAccount);
  return {...server, sendPush: () => sender.sendPush('abc:123', MESSAGE)};
}

it('posts a data message in the format of expo-notifications', async () => {
  const {sendPush, requests} = await startFcmServer();

  expect(await sendPush()).toEqual({status: 'sent'});

  expect(requests[0].url).toContain('/v1/projects/moonwake/messages:send');
  expect((await requests[0].json()).message).toMatchObject({
    token: 'abc:123',
    data: {title: 'Title', message: 'Body', body: '{"type":"friend_request"}'},
  });
});

it('reuses the access token', async () => {
  const {sendPush, tokenRequests} = await startFcmServer();

  await Promise.all([sendPush(), sendPush()]);

  expect(tokenRequests).toHaveLength(1);
});

it.each([
  [404, 'UNREGISTERED', 'unregistered'],
  [403, 'SENDER_ID_MISMATCH', 'refused'],
])('maps %i %s to status=%s', async (status, errorCode, expectedStatus) => {
  const {sendPush} = await startFcmServer(status, errorCode);

  expect((await sendPush()).status).toBe(expectedStatus);
});

it('rejects a temporary failure so that the job retries', async () => {
  const {sendPush} = await startFcmServer(429, 'QUOTA_EXCEEDED');

  await expect(sendPush()).rejects.toThrow('QUOTA_EXCEEDED');
});
