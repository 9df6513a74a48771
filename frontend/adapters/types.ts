import type {ComponentType} from 'react';

import type {AudioPlayback} from './audioPlayback/types';
import type {DatePickerProps} from './datePicker/types';
import type {Recorder} from './recorder/types';
import type {RecordingFiles} from './recordingFiles/types';
import type {KeyValueStorage, SecureStorage} from './storage/types';

/** The device capabilities that an entry point passes to `AppRoot`. */
export type Adapters = {
  apiBaseUrl: string;
  keyValueStorage: KeyValueStorage;
  secureStorage: SecureStorage;
  recorder: Recorder;
  recordingFiles: RecordingFiles;
  audioPlayback: AudioPlayback;
  DatePicker: ComponentType<DatePickerProps>;
  createId: () => string;
  openSettings: () => Promise<void>;
  /** Calls `listener` when the network changes. Returns an unsubscribe function. */
  subscribeToNetwork: (listener: () => void) => () => void;
};
