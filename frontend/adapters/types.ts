import type {ComponentType} from 'react';

import type {AudioPlayback} from './audioPlayback/types';
import type {Billing, BillingAccount} from './billing/types';
import type {DatePickerProps} from './datePicker/types';
import type {FileSharing} from './fileSharing/types';
import type {Passkeys} from './passkeys/types';
import type {Push} from './push/types';
import type {PhotoPicker} from './photoPicker/types';
import type {Recorder} from './recorder/types';
import type {RecordingFiles} from './recordingFiles/types';
import type {KeyValueStorage, SecureStorage} from './storage/types';
import type {VideoPlayerProps} from './videoPlayer/types';

/** The device capabilities that an entry point passes to `AppRoot`. */
export type Adapters = {
  apiBaseUrl: string;
  keyValueStorage: KeyValueStorage;
  secureStorage: SecureStorage;
  recorder: Recorder;
  recordingFiles: RecordingFiles;
  audioPlayback: AudioPlayback;
  fileSharing: FileSharing;
  passkeys: Passkeys;
  push: Push;
  createBilling: (account: BillingAccount) => Billing;
  photoPicker: PhotoPicker;
  DatePicker: ComponentType<DatePickerProps>;
  VideoPlayer: ComponentType<VideoPlayerProps>;
  /** Removes downloaded images and shared copies, which belong to one account. */
  clearFileCaches: () => Promise<void>;
  createId: () => string;
  openSettings: () => Promise<void>;
  /** Calls `listener` when the network changes. Returns an unsubscribe function. */
  subscribeToNetwork: (listener: () => void) => () => void;
};
