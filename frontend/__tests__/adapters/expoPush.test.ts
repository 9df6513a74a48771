import * as Notifications from 'expo-notifications';
import {Platform} from 'react-native';

import {expoPush} from '@/adapters/push/expoPush';

jest.mock('expo-notifications', () => ({
  AndroidImportance: {DEFAULT: 5},
  addNotificationReceivedListener: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
  unregisterForNotificationsAsync: jest.fn(),
}));

const event = {type: 'friend_request'};
const notification = {request: {content: {data: event}}};
const listener = jest.fn();

beforeEach(() => jest.resetAllMocks());

it.each([
  [true, true, 'granted'],
  [false, true, 'undetermined'],
  [false, false, 'denied'],
])(
  'maps granted=%s canAskAgain=%s to %s',
  async (granted, canAskAgain, expectedPermission) => {
    Notifications.getPermissionsAsync.mockResolvedValue({granted, canAskAgain});

    expect(await expoPush.getPermission()).toBe(expectedPermission);
  },
);

it("returns the platform's own device token", async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({granted: true});
  Notifications.getDevicePushTokenAsync.mockResolvedValue({
    type: Platform.OS,
    data: 'abc123',
  });

  expect(await expoPush.register()).toEqual({
    platform: Platform.OS,
    token: 'abc123',
  });
});

it('does not ask for permission when registering', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({
    granted: false,
    canAskAgain: true,
  });

  expect(await expoPush.register()).toBeNull();
  expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
});

it('asks for permission when enabled, with a channel on Android', async () => {
  await expoPush.setEnabled(true);

  expect(Notifications.requestPermissionsAsync).toHaveBeenCalled();
  expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledTimes(
    Platform.OS === 'android' ? 1 : 0,
  );
});

it('unregisters the device when disabled', async () => {
  await expoPush.setEnabled(false);

  expect(Notifications.unregisterForNotificationsAsync).toHaveBeenCalled();
});

it('delivers a tap', () => {
  expoPush.onReceive(listener);

  Notifications.addNotificationResponseReceivedListener.mock.lastCall[0]({
    notification,
  });

  expect(listener).toHaveBeenCalledWith({event, isTapped: true});
});

it('delivers and clears the tap that launched the app', () => {
  Notifications.getLastNotificationResponse.mockReturnValue({notification});

  expoPush.onReceive(listener);

  expect(listener).toHaveBeenCalledWith({event, isTapped: true});
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});

it('ignores an unknown event', () => {
  expoPush.onReceive(listener);

  Notifications.addNotificationReceivedListener.mock.lastCall[0]({
    request: {content: {data: {type: 'unknown'}}},
  });

  expect(listener).not.toHaveBeenCalled();
});

it('shows no banner and plays no sound in the foreground', async () => {
  expoPush.onReceive(listener);

  const [{handleNotification}] =
    Notifications.setNotificationHandler.mock.lastCall;
  expect(await handleNotification()).toMatchObject({
    shouldShowBanner: false,
    shouldPlaySound: false,
  });
});
