import type {Platform} from '@moonwake/contracts/platforms';
import type {PushEvent} from '@moonwake/contracts/push';

export type PushMessage = {title: string; body: string; event: PushEvent};

/** `unregistered` means that the device token will never be valid again. */
export type PushResult =
  {status: 'sent' | 'unregistered'} | {status: 'refused'; reason: string};

export type PushSender = {
  /** Rejects only if a retry can succeed. */
  sendPush: (deviceToken: string, message: PushMessage) => Promise<PushResult>;
};

export type PushSenders = Record<Platform, PushSender | null>;
