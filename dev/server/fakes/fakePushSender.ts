import type {
  PushMessage,
  PushSender,
} from '@moonwake/backend/adapters/pushSender/types';

import {createFakeControl, type FakeControl} from './fakeControl';

export type FakePushSender = PushSender &
  FakeControl & {listMessages: (deviceToken: string) => PushMessage[]};

export function createFakePushSender(): FakePushSender {
  const control = createFakeControl('push', 0);
  const messagesByToken = new Map<string, PushMessage[]>();

  function listMessages(deviceToken: string): PushMessage[] {
    return messagesByToken.get(deviceToken) ?? [];
  }

  return {
    ...control,
    listMessages,
    async sendPush(deviceToken, message) {
      await control.simulateCall();
      messagesByToken.set(deviceToken, [...listMessages(deviceToken), message]);
      return {status: 'sent'};
    },
  };
}
