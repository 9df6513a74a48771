import AsyncStorage from '@react-native-async-storage/async-storage';
import {randomUUID} from 'expo-crypto';
import {openSettings} from 'expo-linking';
import {addNetworkStateListener} from 'expo-network';

import {expoAudioPlayback} from './audioPlayback/expoAudioPlayback';
import NativeDatePicker from './datePicker/NativeDatePicker';
import {createExpoRecorder} from './recorder/expoRecorder';
import {expoRecordingFiles} from './recordingFiles/expoRecordingFiles';
import {expoSecureStorage} from './storage/expoSecureStorage';
import type {Adapters} from './types';

export function createDeviceAdapters(apiBaseUrl: string): Adapters {
  return {
    apiBaseUrl,
    keyValueStorage: AsyncStorage,
    secureStorage: expoSecureStorage,
    recorder: createExpoRecorder(),
    recordingFiles: expoRecordingFiles,
    audioPlayback: expoAudioPlayback,
    DatePicker: NativeDatePicker,
    createId: randomUUID,
    openSettings,
    subscribeToNetwork(listener) {
      const subscription = addNetworkStateListener(listener);
      return () => subscription.remove();
    },
  };
}
