import {generateKeyPairSync} from 'node:crypto';
import {once} from 'node:events';
import {createServer} from 'node:http2';
import {json} from 'node:stream/consumers';
import {jwtVerify} from 'jose';
import {beforeEach, expect, it} from 'vitest';

import {createApnsSender} from '../../src/adapters/pushSender/apnsSender';

const MESSAGE = {title: 'Title', body: 'Body', event: {type: 'friend_request'}};
const {publicKey, privateKey} = generateKeyPairSync('ec', {
  namedCurve: 'P-256',
});

let sender;
let requests;
let sendResponse;

function setErrorResponse(status: number, reason: string) {
  sendResponse = response =>
    response.writeHead(status).end(JSON.stringify({reason}));
}

function sendPush() {
  return sender.sendPush('abc123', MESSAGE);
}

beforeEach(async () => {
  const sessions = [];
  requests = [];
  sendResponse = response => response.end();
  const server = createServer(async (request, response) => {
    requests.push({headers: request.headers, body: await json(request)});
    sendResponse(response);
  }).on('session', session => sessions.push(session));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  sender = createApnsSender({
    baseUrl: `http://127.0.0.1:${server.address().port}`,
    privateKey,
    keyId: 'KEY1',
    teamId: 'TEAM1',
    bundleId: 'com.example.moonwake',
  });
  return () => {
    sessions.forEach(session => session.destroy());
    server.close();
  };
});

it('posts an alert whose top-level body is the event', async () => {
  expect(await sendPush()).toEqual({status: 'sent'});

  expect(requests[0]).toMatchObject({
    headers: {
      ':path': '/3/device/abc123',
      'apns-topic': 'com.example.moonwake',
      'apns-push-type': 'alert',
    },
    body: {aps: {alert: {title: 'Title', body: 'Body'}}, body: MESSAGE.event},
  });
});

it("signs the provider token with the team's key", async () => {
  await sendPush();

  const token = requests[0].headers.authorization.replace('bearer ', '');
  expect(await jwtVerify(token, publicKey)).toMatchObject({
    protectedHeader: {alg: 'ES256', kid: 'KEY1'},
    payload: {iss: 'TEAM1'},
  });
});

it('reuses the provider token', async () => {
  await Promise.all([sendPush(), sendPush()]);

  expect(requests[1].headers.authorization).toBe(
    requests[0].headers.authorization,
  );
});

it.each([
  [410, 'Unregistered', 'unregistered'],
  [400, 'BadDeviceToken', 'refused'],
])('maps %i %s to status=%s', async (status, reason, expectedStatus) => {
  setErrorResponse(status, reason);

  expect((await sendPush()).status).toBe(expectedStatus);
});

it('rejects a temporary failure so that the job retries', async () => {
  setErrorResponse(503, 'ServiceUnavailable');

  await expect(sendPush()).rejects.toThrow('ServiceUnavailable');
});

it('reconnects after the server drops the connection', async () => {
  sendResponse = response => response.stream.session.destroy();
  await expect(sendPush()).rejects.toThrow();
  sendResponse = response => response.end();

  expect(await sendPush()).toEqual({status: 'sent'});
});
