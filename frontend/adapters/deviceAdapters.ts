import AsyncStorage from '@react-native-async-storage/async-storage';
import {randomUUID} from 'expo-crypto';
import {Image} from 'expo-image';
import {openSettings} from 'expo-linking';
import {addNetworkStateListener} from 'expo-network';

import {expoAudioPlayback} from './audioPlayback/expoAudioPlayback';
import {createDeviceBilling} from './billing/deviceBilling';
import NativeDatePicker from './datePicker/NativeDatePicker';
import {
  deleteSharedFiles,
  expoFileSharing,
} from './fileSharing/expoFileSharing';
import {nativePasskeys} from './passkeys/nativePasskeys';
import {expoPush} from './push/expoPush';
import {expoPhotoPicker} from './photoPicker/expoPhotoPicker';
import {createExpoRecorder} from './recorder/expoRecorder';
import {expoRecordingFiles} from './recordingFiles/expoRecordingFiles';
import {expoSecureStorage} from './storage/expoSecureStorage';
import type {Adapters} from './types';
import ExpoVideoPlayer from './videoPlayer/ExpoVideoPlayer';

export function createDeviceAdapters(apiBaseUrl: string): Adapters {
  return {
    apiBaseUrl,
    keyValueStorage: AsyncStorage,
    secureStorage: expoSecureStorage,
    recorder: createExpoRecorder(),
    recordingFiles: expoRecordingFiles,
    audioPlayback: expoAudioPlayback,
    fileSharing: expoFileSharing,
    passkeys: nativePasskeys,
    push: expoPush,
    createBilling: createDeviceBilling,
    photoPicker: expoPhotoPicker,
    DatePicker: NativeDatePicker,
    VideoPlayer: ExpoVideoPlayer,
    async clearFileCaches() {
      await Promise.all([Image.clearDiskCache(), Image.clearMemoryCache()]);
      deleteSharedFiles();
    },
    createId: randomUUID,
    openSettings,
    subscribeToNetwork(listener) {
      const subscription = addNetworkStateListener(listener);
      return () => subscription.remove();
    },
  };
}
