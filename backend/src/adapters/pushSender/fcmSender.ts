import {ANDROID_CHANNEL_ID} from '@moonwake/contracts/push';
import {z} from 'zod';

import {createGoogleClient, type ServiceAccount} from '../google/googleClient';
import {convertPushResponse} from './convertPushResponse';
import type {PushSender} from './types';

const OAUTH_SCOPE = 'https://www.googleapis.com/auth/firebase.messaging';

const errorBodySchema = z.object({
  error: z.object({
    details: z.array(z.object({errorCode: z.string().optional()})),
  }),
});

function findErrorCode(responseBody: unknown): string | undefined {
  const details = errorBodySchema.safeParse(responseBody).data?.error.details;
  return details?.find(({errorCode}) => errorCode)?.errorCode;
}

export function createFcmSender(
  baseUrl: string,
  serviceAccount: ServiceAccount,
): PushSender {
  const client = createGoogleClient(
    `${baseUrl}/v1/projects/${serviceAccount.project_id}`,
    serviceAccount,
    OAUTH_SCOPE,
  );

  return {
    async sendPush(deviceToken, {title, body, event}) {
      const response = await client.post<unknown>('/messages:send', {
        message: {
          token: deviceToken,
          android: {priority: 'HIGH'},
          // expo-notifications displays `message`, and parses `body` as the data.
          data: {
            title,
            message: body,
            body: JSON.stringify(event),
            channelId: ANDROID_CHANNEL_ID,
            tag: event.type,
          },
        },
      });
      const errorCode = findErrorCode(response.data);
      return errorCode === 'UNREGISTERED'
        ? {status: 'unregistered'}
        : convertPushResponse(response.status, errorCode);
    },
  };
}
