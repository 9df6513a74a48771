import {randomUUID} from 'node:crypto';
import {afterEach, beforeEach, describe, expect, it, vi} from 'vitest';

import {createMeterStore, selectHasNoSignal} from '@/store/meterStore';
import {createRecorderStore} from '@/store/recorderStore';

import {createFakeRecorder} from '../support/fakeRecorder';
import {createMemoryFiles} from '../support/memoryFiles';

let files;
let recorder;
let journal;
let meterStore;
let store;

beforeEach(() => {
  vi.useFakeTimers();
  files = createMemoryFiles();
  recorder = createFakeRecorder(files);
  journal = {
    beginRecording: vi.fn(async () => {}),
    finishRecording: vi.fn(async () => {}),
    cancelRecording: vi.fn(async () => {}),
  };
  meterStore = createMeterStore();
  store = createRecorderStore({
    recorder,
    recordingFiles: files,
    createId: randomUUID,
    journal,
    meterStore,
  });
});

afterEach(() => vi.useRealTimers());

const startRecording = () => store.getState().startRecording('dream-id');

const listKeptDurations = () =>
  journal.finishRecording.mock.calls.map(([, , durationMs]) => durationMs);

async function reportStatus(status: object) {
  recorder.status = {...recorder.status, ...status};
  await vi.advanceTimersByTimeAsync(200);
}

describe('permission', () => {
  it('is requested on the first tap when undetermined', async () => {
    recorder.permission = 'undetermined';

    await startRecording();

    expect(recorder).toMatchObject({permissionRequestCount: 1, startCount: 1});
  });

  it('gives the notice without a request when blocked', async () => {
    recorder.permission = 'denied';

    await startRecording();

    expect(store.getState()).toMatchObject({
      phase: 'idle',
      notice: 'permission_denied',
    });
    expect(recorder.permissionRequestCount).toBe(0);
  });

  it('gives the notice when the request is refused', async () => {
    Object.assign(recorder, {
      permission: 'undetermined',
      permissionResponse: 'denied',
    });

    await startRecording();

    expect(store.getState().notice).toBe('permission_denied');
  });

  it('starts no recording when granted after the editor has closed', async () => {
    let grantPermission;
    recorder.permission = 'undetermined';
    recorder.permissionResponse = new Promise(
      resolve => (grantPermission = () => resolve('granted')),
    );
    const start = startRecording();

    void store.getState().stopRecording();
    grantPermission();
    await start;

    expect(recorder.startCount).toBe(0);
  });
});

describe('starting', () => {
  it('starts one recording on a double tap', async () => {
    await Promise.all([startRecording(), startRecording()]);

    expect(recorder.startCount).toBe(1);
  });

  it('does not start unless the file path is stored', async () => {
    journal.beginRecording.mockRejectedValue(new Error('Disk full'));

    await startRecording();

    expect(recorder.startCount).toBe(0);
  });

  it('reports a recorder that cannot be prepared', async () => {
    recorder.prepareRecording = () =>
      Promise.reject(new Error('Microphone is busy'));

    await startRecording();

    expect(store.getState()).toMatchObject({phase: 'idle', notice: 'failed'});
  });

  it('reports a recorder that never starts', async () => {
    recorder.startRecording = () => {};

    await startRecording();
    await vi.advanceTimersByTimeAsync(1200);

    expect(store.getState()).toMatchObject({phase: 'idle', notice: 'failed'});
  });
});

describe('stopping', () => {
  it('keeps 12 seconds when a call stops the recorder without an event', async () => {
    await startRecording();
    await reportStatus({durationMs: 12_000});

    await reportStatus({isRecording: false, durationMs: 0});

    expect(listKeptDurations()).toEqual([12_000]);
    expect(store.getState()).toMatchObject({
      phase: 'idle',
      notice: 'interrupted',
    });
  });

  it('stops once at five minutes', async () => {
    await startRecording();

    await reportStatus({durationMs: 300_080});

    expect(listKeptDurations()).toEqual([300_000]);
    expect(store.getState()).toMatchObject({
      phase: 'idle',
      notice: 'cap_reached',
    });
  });

  it('estimates the duration when the native limit stopped it in the background', async () => {
    recorder.audio = Buffer.alloc(300 * 8000);
    await startRecording();
    await reportStatus({durationMs: 5000});

    await reportStatus({isRecording: false, durationMs: 0});

    expect(listKeptDurations()).toEqual([300_000]);
  });

  it('reports a zero-byte file and does not queue it', async () => {
    recorder.audio = Buffer.alloc(0);
    await startRecording();

    await store.getState().stopRecording();

    expect(store.getState().notice).toBe('failed');
    expect(listKeptDurations()).toEqual([]);
  });

  it('deletes the file of a discarded recording', async () => {
    await startRecording();

    await store.getState().discardRecording();

    expect(files.documents.size).toBe(0);
  });
});

describe('in the background', () => {
  it('continues where the platform allows it', async () => {
    await startRecording();

    await store.getState().handleBackground();

    expect(store.getState().phase).toBe('recording');
  });

  it('stops permanently and keeps the audio where the platform does not', async () => {
    recorder.canRecordInBackground = false;
    await startRecording();
    await reportStatus({durationMs: 7000});

    await store.getState().handleBackground();
    await store.getState().handleForeground();

    expect(listKeptDurations()).toEqual([7000]);
    expect(recorder.status.isRecording).toBe(false);
  });
});

describe('the meter', () => {
  it.each([undefined, NaN, -Infinity, -505, -160, -47, 0, 3])(
    'stays within 0..1 for %s dB',
    async meteringDb => {
      await startRecording();

      await reportStatus({meteringDb});

      expect(meterStore.getState().levels.at(-1)).toSatisfy(
        level => level >= 0 && level <= 1,
      );
    },
  );

  it('moves visibly for a whisper', async () => {
    await startRecording();

    await reportStatus({meteringDb: -47});

    expect(meterStore.getState().levels.at(-1)).toBeGreaterThan(0.15);
  });

  it('reports no signal after 3 seconds at -160 dB while recording continues', async () => {
    await startRecording();

    await reportStatus({meteringDb: -160, durationMs: 3000});

    expect(selectHasNoSignal(meterStore.getState())).toBe(true);
    expect(store.getState().phase).toBe('recording');
  });

  it('does not notify subscribers of the recorder store', async () => {
    await startRecording();
    const listener = vi.fn();
    store.subscribe(listener);

    await reportStatus({meteringDb: -10, durationMs: 2000});

    expect(listener).not.toHaveBeenCalled();
  });
});
