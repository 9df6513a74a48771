import type {NotificationSettings} from '@moonwake/contracts/push';
import {eq} from 'drizzle-orm';

import type {QueryExecutor} from '../../db/database';
import {getOnlyRow} from '../../db/queries';
import {notificationSettings} from '../../db/tables/push';

const DEFAULT_SETTINGS: NotificationSettings = {
  isRecapReadyEnabled: true,
  isFriendRequestEnabled: true,
};

export async function getNotificationSettings(
  executor: QueryExecutor,
  userId: string,
): Promise<NotificationSettings> {
  const [settings] = await executor
    .select()
    .from(notificationSettings)
    .where(eq(notificationSettings.userId, userId));
  return settings ?? DEFAULT_SETTINGS;
}

export function updateNotificationSettings(
  executor: QueryExecutor,
  userId: string,
  changes: Partial<NotificationSettings>,
): Promise<NotificationSettings> {
  return executor
    .insert(notificationSettings)
    .values({userId, ...DEFAULT_SETTINGS, ...changes})
    .onConflictDoUpdate({
      target: notificationSettings.userId,
      set: {userId, ...changes},
    })
    .returning()
    .then(getOnlyRow);
}
