import AsyncStorage from '@react-native-async-storage/async-storage';

import type {Adapters} from '@/adapters/types';

import {browserAudioPlayback} from './browserAudioPlayback';
import BrowserDatePicker from './BrowserDatePicker';
import {createBrowserRecorder} from './browserRecorder';
import {browserRecordingFiles} from './browserRecordingFiles';

/** Stand-ins for the capabilities whose Expo modules do not work in a browser. */
export function createBrowserAdapters(): Partial<Adapters> {
  return {
    secureStorage: AsyncStorage,
    recorder: createBrowserRecorder(),
    recordingFiles: browserRecordingFiles,
    audioPlayback: browserAudioPlayback,
    DatePicker: BrowserDatePicker,
    openSettings: async () =>
      alert(
        'On a phone this opens Settings. In a browser, use the site settings in the address bar.',
      ),
  };
}
