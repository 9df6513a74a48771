// Reproduces the behaviour of expo-audio's native recorder that the adapter relies on.
import {randomUUID} from 'node:crypto';
import {EventEmitter} from 'node:events';

export const nativeRecorders = [];

class AudioRecorder extends EventEmitter {
  uri = 'file:///container/Documents/ExpoAudio/recording-reused.aac';
  isRecording = false;
  /** The library's own state, which an interruption does not update. */
  status = {isRecording: false, durationMillis: 0};
  options;
  release = jest.fn();

  constructor() {
    super();
    nativeRecorders.push(this);
  }

  async prepareToRecordAsync(options) {
    if (options) {
      this.options = options;
      this.uri = `file:///container/Documents/ExpoAudio/recording-${randomUUID()}${options.extension}`;
    }
  }

  record = jest.fn(() => {
    this.isRecording = true;
    this.status = {isRecording: true, durationMillis: 100};
  });

  stop = jest.fn(async () => {
    this.isRecording = false;
    this.status = {isRecording: false, durationMillis: 0};
  });

  getStatus() {
    return this.status;
  }
}

export const AudioModule = {AudioRecorder};
export const AudioQuality = {HIGH: 96};
export const IOSOutputFormat = {MPEG4AAC: 'aac '};
export const setAudioModeAsync = jest.fn(async () => {});
export const getRecordingPermissionsAsync = jest.fn();

export const createAudioPlayer = jest.fn(() => {
  const events = new EventEmitter();
  return {
    events,
    addListener(name, listener) {
      events.on(name, listener);
      return {remove: () => events.off(name, listener)};
    },
    play: jest.fn(),
    pause: jest.fn(),
    remove: jest.fn(),
    release: jest.fn(),
  };
});
