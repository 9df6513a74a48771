import AsyncStorage from '@react-native-async-storage/async-storage';

import type {Adapters} from '@/adapters/types';

import {browserAudioPlayback} from './browserAudioPlayback';
import BrowserDatePicker from './BrowserDatePicker';
import {browserFileSharing} from './browserFileSharing';
import {browserPhotoPicker} from './browserPhotoPicker';
import {createBrowserRecorder} from './browserRecorder';
import {browserRecordingFiles} from './browserRecordingFiles';
import BrowserVideoPlayer from './BrowserVideoPlayer';

import './preview.css';

/** Stand-ins for the capabilities whose Expo modules do not work in a browser. */
export function createBrowserAdapters(): Partial<Adapters> {
  return {
    secureStorage: AsyncStorage,
    recorder: createBrowserRecorder(),
    recordingFiles: browserRecordingFiles,
    audioPlayback: browserAudioPlayback,
    fileSharing: browserFileSharing,
    photoPicker: browserPhotoPicker,
    DatePicker: BrowserDatePicker,
    VideoPlayer: BrowserVideoPlayer,
    // The browser revalidates every file with the server.
    clearFileCaches: () => Promise.resolve(),
    openSettings: async () =>
      alert(
        'On a phone this opens Settings. In a browser, use the site settings in the address bar.',
      ),
  };
}
