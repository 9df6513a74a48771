import {setTimeout} from 'node:timers/promises';

export const FAKE_MODES = ['succeed', 'fail'] as const;

type FakeMode = (typeof FAKE_MODES)[number];

export type FakeControl = {
  /** An omitted `delayMs` restores the fake's default delay. */
  setMode: (mode: FakeMode, delayMs?: number) => void;
  /** Waits for the configured delay, then rejects in `fail` mode. */
  simulateCall: () => Promise<void>;
};

export function createFakeControl(
  name: string,
  defaultDelayMs: number,
): FakeControl {
  let settings = {mode: 'succeed', delayMs: defaultDelayMs};
  return {
    setMode(mode, delayMs = defaultDelayMs) {
      settings = {mode, delayMs};
    },
    async simulateCall() {
      const {mode, delayMs} = settings;
      await setTimeout(delayMs);
      if (mode === 'fail') {
        throw new Error(`Fake name=${name} is in mode=fail`);
      }
    },
  };
}
