import {
  PUSH_TEXTS,
  type NotificationSettings,
  type PushEvent,
} from '@moonwake/contracts/push';
import {eq} from 'drizzle-orm';

import type {QueryExecutor} from '../../db/database';
import {enqueueJob, type JobPayloads} from '../../db/jobQueue';
import {pushTokens} from '../../db/tables/push';
import type {Dependencies} from '../../dependencies';
import {getNotificationSettings} from './notificationSettings';
import {listPushTokens} from './pushTokens';

const SETTING_NAMES: Record<PushEvent['type'], keyof NotificationSettings> = {
  recap_ready: 'isRecapReadyEnabled',
  friend_request: 'isFriendRequestEnabled',
};

/**
 * Notifies the devices of `userId`, unless the user has turned `event` off.
 * Each device has its own job, so a retry does not notify the others again.
 */
export async function enqueuePush(
  executor: QueryExecutor,
  userId: string,
  event: PushEvent,
): Promise<void> {
  const settings = await getNotificationSettings(executor, userId);
  if (!settings[SETTING_NAMES[event.type]]) {
    return;
  }
  for (const {id} of await listPushTokens(executor, userId)) {
    await enqueueJob(executor, 'send-push', {userId, pushTokenId: id, event});
  }
}

export async function deliverPush(
  {database, logger, pushSenders}: Dependencies,
  {userId, pushTokenId, event}: JobPayloads['send-push'],
): Promise<void> {
  // The device may have signed out or changed accounts since the job was enqueued.
  const devices = await listPushTokens(database, userId);
  const device = devices.find(({id}) => id === pushTokenId);
  const sender = device && pushSenders[device.platform];
  if (!sender) {
    return;
  }

  const result = await sender.sendPush(device.token, {
    ...PUSH_TEXTS[event.type],
    event,
  });
  if (result.status === 'unregistered') {
    await database.delete(pushTokens).where(eq(pushTokens.id, pushTokenId));
  } else if (result.status === 'refused') {
    logger.error(
      {platform: device.platform, reason: result.reason},
      'Push was refused',
    );
  }
}
