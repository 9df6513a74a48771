import type {Mailer} from '@moonwake/backend/adapters/mailer/types';

import {createFakeControl, type FakeControl} from './fakeControl';

export type FakeMailer = Mailer &
  FakeControl & {getLastCode: (email: string) => string | undefined};

export type CodeListener = (email: string, code: string) => void;

export function createFakeMailer(onCodeSent?: CodeListener): FakeMailer {
  const control = createFakeControl('mail', 0);
  const codesByEmail = new Map<string, string>();
  return {
    ...control,
    getLastCode: email => codesByEmail.get(email),
    async sendMail({to, text}) {
      await control.simulateCall();
      const code = /\b\d{6}\b/.exec(text)?.[0];
      if (code) {
        codesByEmail.set(to, code);
        onCodeSent?.(to, code);
      }
    },
  };
}
