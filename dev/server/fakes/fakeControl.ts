import {setTimeout} from 'node:timers/promises';

/** Only the safety checker distinguishes `refuse` from `succeed`. */
export const FAKE_MODES = ['succeed', 'fail', 'refuse'] as const;

type FakeMode = (typeof FAKE_MODES)[number];

export type FakeControl = {
  /** An omitted `delayMs` restores the fake's default delay. */
  setMode: (mode: FakeMode, delayMs?: number) => void;
  /** Waits for the configured delay, then resolves to the mode or rejects in `fail` mode. */
  simulateCall: (signal?: AbortSignal) => Promise<FakeMode>;
};

export function createFakeControl(
  name: string,
  defaultDelayMs: number,
): FakeControl {
  let settings: {mode: FakeMode; delayMs: number} = {
    mode: 'succeed',
    delayMs: defaultDelayMs,
  };
  return {
    setMode(mode, delayMs = defaultDelayMs) {
      settings = {mode, delayMs};
    },
    async simulateCall(signal) {
      const {mode, delayMs} = settings;
      await setTimeout(delayMs, undefined, {signal});
      if (mode === 'fail') {
        throw new Error(`Fake name=${name} is in mode=fail`);
      }
      return mode;
    },
  };
}
