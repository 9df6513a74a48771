import type {Recorder} from '@/adapters/recorder/types';
import {RECORDING_BIT_RATE} from '@/constants/recording';
import {ignoreError} from '@/utils/ignoreError';

import {writeRecordingFile} from './browserRecordingFiles';

const CHUNK_INTERVAL_MS = 1000;
// A constant bit rate lets the app estimate a recovered file's duration.
const RECORDER_OPTIONS = {
  audioBitsPerSecond: RECORDING_BIT_RATE,
  audioBitrateMode: 'constant',
};
// Call processing would suppress a whisper. Phones record without it too.
const MICROPHONE_CONSTRAINTS = {
  audio: {
    echoCancellation: false,
    noiseSuppression: false,
    autoGainControl: false,
  },
};

type Capture = {
  mediaRecorder: MediaRecorder;
  audioContext: AudioContext;
  analyser: AnalyserNode;
  lastWrite: Promise<void>;
};

function stopStream(stream: MediaStream): void {
  stream.getTracks().forEach(track => track.stop());
}

function measurePeakDb(analyser: AnalyserNode): number {
  const samples = new Float32Array(analyser.fftSize);
  analyser.getFloatTimeDomainData(samples);
  return 20 * Math.log10(Math.max(...samples.map(Math.abs)));
}

async function createCapture(filePath: string): Promise<Capture> {
  const stream = await navigator.mediaDevices.getUserMedia(
    MICROPHONE_CONSTRAINTS,
  );
  const audioContext = new AudioContext();
  const capture: Capture = {
    mediaRecorder: new MediaRecorder(stream, RECORDER_OPTIONS),
    audioContext,
    analyser: audioContext.createAnalyser(),
    lastWrite: Promise.resolve(),
  };
  audioContext.createMediaStreamSource(stream).connect(capture.analyser);

  const chunks: Blob[] = [];
  capture.mediaRecorder.addEventListener('dataavailable', ({data}) => {
    chunks.push(data);
    capture.lastWrite = capture.lastWrite
      .then(() =>
        writeRecordingFile(filePath, new Blob(chunks, {type: data.type})),
      )
      .catch(ignoreError);
  });
  return capture;
}

export function createBrowserRecorder(): Recorder {
  let capture: Capture | null = null;
  let startTime = 0;

  return {
    async getPermission() {
      const {state} = await navigator.permissions.query({name: 'microphone'});
      return state === 'prompt' ? 'undetermined' : state;
    },

    async requestPermission() {
      try {
        stopStream(
          await navigator.mediaDevices.getUserMedia(MICROPHONE_CONSTRAINTS),
        );
        return 'granted';
      } catch {
        return 'denied';
      }
    },

    async prepareRecording() {
      const filePath = `recordings/${crypto.randomUUID()}`;
      capture = await createCapture(filePath);
      return {filePath, canRecordInBackground: true};
    },

    startRecording() {
      capture?.mediaRecorder.start(CHUNK_INTERVAL_MS);
      startTime = performance.now();
    },

    getStatus: () =>
      capture?.mediaRecorder.state === 'recording'
        ? {
            isRecording: true,
            durationMs: performance.now() - startTime,
            meteringDb: measurePeakDb(capture.analyser),
          }
        : {isRecording: false, durationMs: 0},

    async stopRecording() {
      if (!capture) {
        return;
      }
      const {mediaRecorder, audioContext} = capture;
      if (mediaRecorder.state !== 'inactive') {
        await new Promise(resolve => {
          mediaRecorder.addEventListener('stop', resolve);
          mediaRecorder.stop();
        });
      }
      stopStream(mediaRecorder.stream);
      void audioContext.close();
      await capture.lastWrite;
      capture = null;
    },
  };
}
