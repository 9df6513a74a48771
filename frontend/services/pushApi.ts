import {
  notificationSettingsSchema,
  type DeviceToken,
  type NotificationSettings,
} from '@moonwake/contracts/push';

import {emptyBodySchema, type ApiClient} from './apiClient';

export async function registerPushToken(
  client: ApiClient,
  data: DeviceToken,
): Promise<void> {
  await client.sendRequest(
    {method: 'POST', url: '/me/push-token', data},
    emptyBodySchema,
  );
}

export function fetchNotificationSettings(
  client: ApiClient,
): Promise<NotificationSettings> {
  return client.sendRequest(
    {url: '/me/notifications'},
    notificationSettingsSchema,
  );
}

export function updateNotificationSettings(
  client: ApiClient,
  data: Partial<NotificationSettings>,
): Promise<NotificationSettings> {
  return client.sendRequest(
    {method: 'PATCH', url: '/me/notifications', data},
    notificationSettingsSchema,
  );
}
