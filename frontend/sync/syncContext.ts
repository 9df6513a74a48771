import type {RecordingFiles} from '@/adapters/recordingFiles/types';
import type {ApiClient} from '@/services/apiClient';

import type {RecordIndex} from './storage/recordIndex';
import type {RecordStorage} from './storage/recordStorage';
import type {RecordWriter} from './storage/recordWriter';

/** The parts of one account's journal. */
export type SyncContext = {
  client: ApiClient;
  recordingFiles: RecordingFiles;
  storage: RecordStorage;
  index: RecordIndex;
  writer: RecordWriter;
  /** The visibility requests that are in flight. */
  activeVisibilityRequestIds: Set<string>;
  createId: () => string;
  getCurrentTime: () => Date;
  /** Null asks the server to detect the language. */
  getTranscriptionLanguage: () => string | null;
};
