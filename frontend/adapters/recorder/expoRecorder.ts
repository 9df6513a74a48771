import {MAX_RECORDING_MS} from '@moonwake/contracts/limits';
import {
  AudioModule,
  AudioQuality,
  getRecordingPermissionsAsync,
  IOSOutputFormat,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
  type AudioRecorder,
  type PermissionResponse,
  type RecordingOptions,
} from 'expo-audio';
import {activateKeepAwakeAsync, deactivateKeepAwake} from 'expo-keep-awake';
import {PermissionsAndroid, Platform} from 'react-native';

import {RECORDING_BIT_RATE} from '@/constants/recording';
import {ignoreError} from '@/utils/ignoreError';

import type {MicrophonePermission, Recorder} from './types';

const KEEP_AWAKE_TAG = 'recording';
const ANDROID_13_API_LEVEL = 33;

// ADTS stays decodable if the process is killed. M4A does not, because its
// index is written when the recording stops.
const RECORDING_OPTIONS: RecordingOptions = {
  directory: 'document',
  extension: '.aac',
  sampleRate: 44_100,
  numberOfChannels: 1,
  bitRate: RECORDING_BIT_RATE,
  isMeteringEnabled: true,
  android: {outputFormat: 'aac_adts', audioEncoder: 'aac'},
  ios: {
    outputFormat: IOSOutputFormat.MPEG4AAC,
    audioQuality: AudioQuality.HIGH,
  },
  web: {},
};

function convertPermission({
  granted,
  canAskAgain,
}: PermissionResponse): MicrophonePermission {
  if (granted) {
    return 'granted';
  }
  // Android reports an expired "Only this time" grant as denied but askable.
  return canAskAgain ? 'undetermined' : 'denied';
}

async function canRecordInBackground(): Promise<boolean> {
  // Preparing throws if the foreground service cannot post its notification.
  if (Platform.OS === 'android' && Platform.Version >= ANDROID_13_API_LEVEL) {
    return PermissionsAndroid.check('android.permission.POST_NOTIFICATIONS');
  }
  return true;
}

function createNativeRecorder(): AudioRecorder {
  // Unlike prepareToRecordAsync, the constructor expects flattened options.
  const {ios, android, web, ...commonOptions} = RECORDING_OPTIONS;
  return new AudioModule.AudioRecorder({
    ...commonOptions,
    ...(Platform.OS === 'ios' ? ios : android),
  });
}

/** expo-audio writes to `<document directory>/<one subdirectory>/<file>`. */
function getRelativePath(uri: string | null): string {
  if (!uri) {
    throw new Error('AudioRecorder.uri is empty after prepareToRecordAsync');
  }
  return uri.split('/').slice(-2).join('/');
}

export function createExpoRecorder(): Recorder {
  let nativeRecorder: AudioRecorder | null = null;
  let hasEnded = false;

  return {
    getPermission: async () =>
      convertPermission(await getRecordingPermissionsAsync()),

    requestPermission: async () =>
      convertPermission(await requestRecordingPermissionsAsync()),

    async prepareRecording() {
      const allowsBackgroundRecording = await canRecordInBackground();
      await setAudioModeAsync({
        allowsRecording: true,
        allowsBackgroundRecording,
        playsInSilentMode: true,
        interruptionMode: 'doNotMix',
      });
      hasEnded = false;
      nativeRecorder = createNativeRecorder();
      // After an error, Android still reports `isRecording`.
      nativeRecorder.addListener('recordingStatusUpdate', event => {
        hasEnded ||= event.isFinished || event.hasError;
      });
      // Without the options, iOS reuses the previous file.
      await nativeRecorder.prepareToRecordAsync(RECORDING_OPTIONS);
      return {
        filePath: getRelativePath(nativeRecorder.uri),
        canRecordInBackground: allowsBackgroundRecording,
      };
    },

    startRecording() {
      // The native limit applies while JavaScript timers are suspended.
      nativeRecorder?.record({forDuration: MAX_RECORDING_MS / 1000});
      activateKeepAwakeAsync(KEEP_AWAKE_TAG).catch(ignoreError);
    },

    getStatus() {
      if (!nativeRecorder) {
        return {isRecording: false, durationMs: 0};
      }
      const {durationMillis, metering} = nativeRecorder.getStatus();
      return {
        // The property reflects the system's state; the status field does not.
        isRecording: nativeRecorder.isRecording && !hasEnded,
        durationMs: durationMillis,
        meteringDb: metering,
      };
    },

    async stopRecording() {
      const stoppingRecorder = nativeRecorder;
      nativeRecorder = null;
      stoppingRecorder?.removeAllListeners('recordingStatusUpdate');
      // This rejects if no audio was captured. The caller checks the file size.
      await stoppingRecorder?.stop().catch(ignoreError);
      // Both platforms resume an unreleased recorder on foreground.
      stoppingRecorder?.release();
      await Promise.allSettled([
        deactivateKeepAwake(KEEP_AWAKE_TAG),
        setAudioModeAsync({playsInSilentMode: true}),
      ]);
    },
  };
}
