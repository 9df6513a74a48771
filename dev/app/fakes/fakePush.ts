import type {Push, PushListener, PushPermission} from '@/adapters/push/types';

export type FakePush = Push & {
  emitDelivery: PushListener;
  /** The app reads the new value when a screen next asks for it. */
  setPermission: (permission: PushPermission) => void;
};

export function createFakePush(deviceToken: string): FakePush {
  const listeners = new Set<PushListener>();
  let permission: PushPermission = 'undetermined';
  // A tap with no listener is kept, like the one that launches the app.
  let launchDelivery: Parameters<PushListener>[0] | null = null;

  return {
    getPermission: async () => permission,
    register: async () =>
      permission === 'granted' ? {platform: 'ios', token: deviceToken} : null,
    onReceive(listener) {
      listeners.add(listener);
      if (launchDelivery) {
        listener(launchDelivery);
        launchDelivery = null;
      }
      return () => listeners.delete(listener);
    },
    async setEnabled(isEnabled) {
      if (isEnabled && permission === 'undetermined') {
        permission = 'granted';
      }
    },
    emitDelivery(delivery) {
      if (listeners.size === 0 && delivery.isTapped) {
        launchDelivery = delivery;
      }
      listeners.forEach(listener => listener(delivery));
    },
    setPermission(value) {
      permission = value;
    },
  };
}
