import {
  ANDROID_CHANNEL_ID,
  deviceTokenSchema,
  pushEventSchema,
} from '@moonwake/contracts/push';
import * as Notifications from 'expo-notifications';
import {Platform} from 'react-native';

import type {Push, PushListener, PushPermission} from './types';

/** A banner or a sound could interrupt a recording, so the open app shows its own message. */
const FOREGROUND_BEHAVIOR = {
  shouldShowBanner: false,
  shouldShowList: true,
  shouldPlaySound: false,
  shouldSetBadge: false,
};

async function getPermission(): Promise<PushPermission> {
  // Android reports status=denied before the first request, so `status` is not used.
  const {granted, canAskAgain} = await Notifications.getPermissionsAsync();
  if (granted) {
    return 'granted';
  }
  return canAskAgain ? 'undetermined' : 'denied';
}

async function createAndroidChannel(): Promise<void> {
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
      name: 'Recaps and friend requests',
      importance: Notifications.AndroidImportance.DEFAULT,
      sound: null,
    });
  }
}

function deliverNotification(
  listener: PushListener,
  notification: Notifications.Notification,
  isTapped: boolean,
): void {
  const event = pushEventSchema.safeParse(
    notification.request.content.data,
  ).data;
  if (event) {
    listener({event, isTapped});
  }
}

export const expoPush: Push = {
  getPermission,

  async register() {
    if ((await getPermission()) !== 'granted') {
      return null;
    }
    await createAndroidChannel();
    const deviceToken = await Notifications.getDevicePushTokenAsync();
    return deviceTokenSchema.parse({
      platform: deviceToken.type,
      token: String(deviceToken.data),
    });
  },

  onReceive(listener) {
    function handleTap({
      notification,
    }: Notifications.NotificationResponse): void {
      // Otherwise the next subscriber would receive this tap again.
      Notifications.clearLastNotificationResponse();
      deliverNotification(listener, notification, true);
    }

    Notifications.setNotificationHandler({
      handleNotification: async () => FOREGROUND_BEHAVIOR,
    });
    const subscriptions = [
      Notifications.addNotificationResponseReceivedListener(handleTap),
      Notifications.addNotificationReceivedListener(notification =>
        deliverNotification(listener, notification, false),
      ),
    ];
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) {
      handleTap(launchResponse);
    }
    return () => subscriptions.forEach(subscription => subscription.remove());
  },

  async setEnabled(isEnabled) {
    if (isEnabled) {
      // Android 13 shows the permission dialog only once a channel exists.
      await createAndroidChannel();
      await Notifications.requestPermissionsAsync();
    } else {
      await Notifications.dismissAllNotificationsAsync();
      await Notifications.unregisterForNotificationsAsync();
    }
  },
};
