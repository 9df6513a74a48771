import type {KeyObject} from 'node:crypto';
import {SignJWT} from 'jose';

import {createTokenCache} from '../tokenCache';
import {convertPushResponse} from './convertPushResponse';
import {createHttp2Client} from './http2Client';
import type {PushSender} from './types';

/** APNs requires a new provider token every 20 to 60 minutes. */
const TOKEN_LIFETIME_MS = 40 * 60_000;

type Options = {
  baseUrl: string;
  privateKey: KeyObject;
  keyId: string;
  teamId: string;
  bundleId: string;
};

export function createApnsSender({
  baseUrl,
  privateKey,
  keyId,
  teamId,
  bundleId,
}: Options): PushSender {
  const client = createHttp2Client(baseUrl);
  const getProviderToken = createTokenCache(TOKEN_LIFETIME_MS, () =>
    new SignJWT()
      .setProtectedHeader({alg: 'ES256', kid: keyId})
      .setIssuer(teamId)
      .setIssuedAt()
      .sign(privateKey),
  );

  return {
    async sendPush(deviceToken, {title, body, event}) {
      const response = await client.sendRequest(
        {
          ':method': 'POST',
          ':path': `/3/device/${deviceToken}`,
          authorization: `bearer ${await getProviderToken()}`,
          'apns-topic': bundleId,
          'apns-push-type': 'alert',
          // A repeated delivery replaces the earlier notification.
          'apns-collapse-id': event.type,
        },
        // expo-notifications exposes the top-level `body` as the notification's data.
        JSON.stringify({aps: {alert: {title, body}}, body: event}),
      );
      if (response.status === 410) {
        return {status: 'unregistered'};
      }
      const reason = /"reason":\s*"(\w+)"/.exec(response.body)?.[1];
      return convertPushResponse(response.status, reason);
    },
  };
}
