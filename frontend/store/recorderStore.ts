import {MAX_RECORDING_MS} from '@moonwake/contracts/limits';
import {createStore, type StoreApi} from 'zustand/vanilla';

import type {PreparedRecording} from '@/adapters/recorder/types';
import type {Adapters} from '@/adapters/types';
import {METER_INTERVAL_MS} from '@/constants/recording';
import type {Journal} from '@/sync/journal';
import {estimateDurationMs} from '@/utils/duration';
import {ignoreError} from '@/utils/ignoreError';

import type {MeterStore} from './meterStore';

/** The recorder can take this long to report that it has started. */
const START_TIMEOUT_MS = 1000;
/** The native limit can stop the recorder this long before a poll sees the cap. */
const CAP_TOLERANCE_MS = 1500;

export type RecorderNotice =
  'permission_denied' | 'failed' | 'interrupted' | 'cap_reached';

/**
 * idle → starting → recording → stopping → idle. `starting` returns to `idle`
 * if permission is refused, the start fails or a stop is requested.
 */
type RecorderPhase = 'idle' | 'starting' | 'recording' | 'stopping';

type StopReason = 'requested' | 'discarded' | 'interrupted';

type RecorderState = {
  phase: RecorderPhase;
  notice: RecorderNotice | null;
  /** Records into the draft of `recordId`. Does nothing unless `idle`. */
  startRecording: (recordId: string) => Promise<void>;
  /** Keeps the audio, or cancels a start that is in progress. */
  stopRecording: () => Promise<void>;
  discardRecording: () => Promise<void>;
  handleBackground: () => Promise<void>;
  handleForeground: () => Promise<void>;
  clearNotice: () => void;
};

export type RecorderStore = StoreApi<RecorderState>;

type ActiveRecording = PreparedRecording & {
  recordId: string;
  recordingId: string;
};

type Dependencies = Pick<
  Adapters,
  'recorder' | 'recordingFiles' | 'createId'
> & {
  journal: Pick<
    Journal,
    'beginRecording' | 'finishRecording' | 'cancelRecording'
  >;
  meterStore: MeterStore;
};

export function createRecorderStore({
  recorder,
  recordingFiles,
  createId,
  journal,
  meterStore,
}: Dependencies): RecorderStore {
  let activeRecording: ActiveRecording | null = null;
  let pollTimer: ReturnType<typeof setInterval> | undefined;
  let isStartCancelled = false;
  let currentTransition: Promise<void> = Promise.resolve();

  async function acquirePermission(): Promise<boolean> {
    const permission = await recorder.getPermission();
    return (
      (permission === 'undetermined'
        ? await recorder.requestPermission()
        : permission) === 'granted'
    );
  }

  async function abortRecording(notice: RecorderNotice | null): Promise<void> {
    await recorder.stopRecording();
    if (activeRecording) {
      const {recordId, recordingId, filePath} = activeRecording;
      await recordingFiles.deleteFile(filePath).catch(ignoreError);
      await journal.cancelRecording(recordId, recordingId).catch(ignoreError);
    }
    activeRecording = null;
    store.setState({phase: 'idle', notice});
  }

  async function performStart(recordId: string): Promise<void> {
    const isGranted = await acquirePermission();
    if (!isGranted || isStartCancelled) {
      return store.setState({
        phase: 'idle',
        notice: isGranted ? null : 'permission_denied',
      });
    }
    activeRecording = {
      ...(await recorder.prepareRecording()),
      recordId,
      recordingId: createId(),
    };
    // The path is stored first, so the audio is found if the process is killed.
    await journal.beginRecording(
      recordId,
      activeRecording.recordingId,
      activeRecording.filePath,
    );
    if (isStartCancelled) {
      return abortRecording(null);
    }
    recorder.startRecording();
    meterStore.getState().resetMeter();
    const startTime = Date.now();
    pollTimer = setInterval(() => pollRecorder(startTime), METER_INTERVAL_MS);
    store.setState({phase: 'recording'});
  }

  // A call or an alarm stops the recorder without an event, so this polls.
  function pollRecorder(startTime: number): void {
    const status = recorder.getStatus();
    meterStore.getState().addSample(status);
    const {durationMs} = meterStore.getState();
    const isStarting =
      durationMs === 0 && Date.now() - startTime < START_TIMEOUT_MS;
    if (
      durationMs >= MAX_RECORDING_MS ||
      (!status.isRecording && !isStarting)
    ) {
      void requestStop('interrupted');
    }
  }

  async function performStop(
    {recordId, recordingId, filePath}: ActiveRecording,
    reason: StopReason,
  ): Promise<void> {
    const finalStatus = recorder.getStatus();
    meterStore.getState().addSample(finalStatus);
    await recorder.stopRecording();
    // If the size cannot be read, the file is kept.
    const byteCount = await recordingFiles
      .getFileSize(filePath)
      .catch(ignoreError);
    if (reason === 'discarded' || byteCount === 0) {
      return abortRecording(reason === 'discarded' ? null : 'failed');
    }

    // A recorder that stopped while timers were suspended reports no duration.
    const estimatedMs =
      finalStatus.durationMs === 0 ? estimateDurationMs(byteCount ?? 0) : 0;
    const durationMs = Math.max(meterStore.getState().durationMs, estimatedMs);
    // If this write fails, the next launch recovers the file from its stored path.
    await journal
      .finishRecording(recordId, recordingId, durationMs)
      .catch(ignoreError);

    const notice =
      durationMs >= MAX_RECORDING_MS - CAP_TOLERANCE_MS
        ? 'cap_reached'
        : 'interrupted';
    activeRecording = null;
    store.setState({
      phase: 'idle',
      notice: reason === 'interrupted' ? notice : null,
    });
  }

  function requestStop(reason: StopReason): Promise<void> {
    isStartCancelled = true;
    if (store.getState().phase === 'recording' && activeRecording) {
      clearInterval(pollTimer);
      store.setState({phase: 'stopping'});
      currentTransition = performStop(activeRecording, reason);
    }
    return currentTransition;
  }

  const store = createStore<RecorderState>((set, get) => ({
    phase: 'idle',
    notice: null,

    startRecording(recordId) {
      if (get().phase === 'idle') {
        isStartCancelled = false;
        set({phase: 'starting', notice: null});
        currentTransition = performStart(recordId).catch(() =>
          abortRecording('failed'),
        );
      }
      return currentTransition;
    },

    stopRecording: () => requestStop('requested'),
    discardRecording: () => requestStop('discarded'),

    async handleBackground() {
      // Otherwise the platform pauses the recorder and resumes it on foreground.
      if (activeRecording && !activeRecording.canRecordInBackground) {
        await requestStop('interrupted');
      }
    },

    async handleForeground() {
      if (
        get().notice === 'permission_denied' &&
        (await recorder.getPermission()) === 'granted'
      ) {
        set({notice: null});
      }
    },

    clearNotice: () => set({notice: null}),
  }));
  return store;
}
