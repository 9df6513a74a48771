import type {RecapScriptGenerator} from '@moonwake/backend/adapters/inference/types';
import type {RecapRenderer} from '@moonwake/backend/adapters/recapRenderer/types';

import {createFakeControl, type FakeControl} from './fakeControl';
import {loadPlaceholderVideo} from './placeholderMedia';

export type FakeRecap = RecapScriptGenerator & RecapRenderer & FakeControl;

export function createFakeRecap(delayMs: number): FakeRecap {
  const control = createFakeControl('recap', delayMs);
  return {
    ...control,
    generateCaptions: async dreamTexts =>
      dreamTexts.map(
        (text, index) =>
          `${index === 0 ? 'It began with' : 'Then came'} “${text.split('.')[0]}”.`,
      ),
    async renderRecap() {
      await control.simulateCall();
      return loadPlaceholderVideo();
    },
  };
}
