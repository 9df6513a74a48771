import type {DeviceToken, PushEvent} from '@moonwake/contracts/push';

/** `undetermined` means that the system can still show its permission dialog. */
export type PushPermission = 'granted' | 'undetermined' | 'denied';

/** `isTapped` is false for a notification that arrived while the app was open. */
export type PushListener = (delivery: {
  event: PushEvent;
  isTapped: boolean;
}) => void;

export type Push = {
  getPermission: () => Promise<PushPermission>;
  /** Resolves to null without permission. It never shows a dialog. */
  register: () => Promise<DeviceToken | null>;
  /** Also delivers the tap that launched the app. Returns an unsubscribe function. */
  onReceive: (listener: PushListener) => () => void;
  /** True asks for permission. False unregisters the device and clears its notifications. */
  setEnabled: (isEnabled: boolean) => Promise<void>;
};
