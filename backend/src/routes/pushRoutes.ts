import {
  deviceTokenSchema,
  notificationSettingsSchema,
} from '@moonwake/contracts/push';
import {z} from 'zod';

import type {Dependencies} from '../dependencies';
import {
  getNotificationSettings,
  updateNotificationSettings,
} from '../services/push/notificationSettings';
import {registerPushToken} from '../services/push/pushTokens';
import type {App} from './types';

export function registerPushRoutes(app: App, dependencies: Dependencies): void {
  app.post(
    '/me/push-token',
    {
      schema: {
        summary: 'Attach a device token to this session',
        body: deviceTokenSchema,
        response: {204: z.undefined()},
      },
    },
    async ({sessionTokenHash, body}, reply) => {
      await registerPushToken(dependencies, sessionTokenHash, body);
      return reply.status(204).send();
    },
  );

  app.get(
    '/me/notifications',
    {
      schema: {
        summary: 'Get the notification settings',
        response: {200: notificationSettingsSchema},
      },
    },
    ({user}) => getNotificationSettings(dependencies.database, user.id),
  );

  app.patch(
    '/me/notifications',
    {
      schema: {
        summary: 'Update the notification settings',
        body: notificationSettingsSchema.partial(),
        response: {200: notificationSettingsSchema},
      },
    },
    ({user, body}) =>
      updateNotificationSettings(dependencies.database, user.id, body),
  );
}
