import type {KeyValueStorage} from '@/adapters/storage/types';

import {createJournalActions, type JournalActions} from './journalActions';
import {scheduleTimeout, type ScheduleTimer} from './queue/retryingTask';
import {createSyncQueue, type SyncQueue} from './queue/syncQueue';
import {clearSyncedData} from './storage/clearSyncedData';
import {createRecordIndex, type RecordIndex} from './storage/recordIndex';
import {createRecordLoader, type RecordLoader} from './storage/recordLoader';
import {createRecordStorage} from './storage/recordStorage';
import {createRecordWriter} from './storage/recordWriter';
import type {SyncContext} from './syncContext';
import {
  changeVisibility,
  type VisibilityChange,
  type VisibilityOutcome,
} from './visibilityChanges';

type Options = Omit<
  SyncContext,
  'storage' | 'index' | 'writer' | 'activeVisibilityRequestIds'
> & {
  accountId: string;
  keyValueStorage: KeyValueStorage;
  scheduleTimer?: ScheduleTimer;
};

/** One account's dreams on this device, and the queue that syncs them. */
export type Journal = JournalActions &
  RecordLoader &
  Omit<SyncQueue, 'stopQueue'> & {
    index: Omit<RecordIndex, 'setRecords'>;
    changeVisibility: (change: VisibilityChange) => Promise<VisibilityOutcome>;
    /** Stops syncing. A response that arrives afterwards is dropped. */
    closeJournal: () => Promise<void>;
    /** Removes everything except unsynced records. Call `closeJournal` first. */
    clearSyncedData: () => Promise<void>;
  };

export function createJournal({
  accountId,
  keyValueStorage,
  scheduleTimer = scheduleTimeout,
  ...dependencies
}: Options): Journal {
  const storage = createRecordStorage(keyValueStorage, accountId);
  const index = createRecordIndex();
  const writer = createRecordWriter(
    storage,
    index,
    dependencies.recordingFiles,
  );
  const context: SyncContext = {
    ...dependencies,
    storage,
    index,
    writer,
    activeVisibilityRequestIds: new Set(),
  };
  const loader = createRecordLoader(context);
  const {stopQueue, ...queue} = createSyncQueue(context, loader, scheduleTimer);

  return {
    ...loader,
    ...queue,
    ...createJournalActions(context, queue.syncRecord),
    index,
    changeVisibility: change => changeVisibility(context, queue, change),
    closeJournal() {
      stopQueue();
      return writer.closeWriter();
    },
    async clearSyncedData() {
      await loader.loadRecords();
      await clearSyncedData(context);
    },
  };
}
