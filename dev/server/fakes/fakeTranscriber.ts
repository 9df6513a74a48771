import type {Transcriber} from '@moonwake/backend/adapters/transcriber/types';

import {createFakeControl, type FakeControl} from './fakeControl';

export const CANNED_TRANSCRIPT =
  'I was rowing through a flooded library at dusk, and every book I passed lit up like a lantern.';

export type FakeTranscriber = Transcriber & FakeControl;

export function createFakeTranscriber(delayMs: number): FakeTranscriber {
  const control = createFakeControl('transcription', delayMs);
  return {
    ...control,
    async transcribeAudio() {
      await control.simulateCall();
      return CANNED_TRANSCRIPT;
    },
  };
}
