import {createStore, type StoreApi} from 'zustand/vanilla';

import {estimateDurationMs} from '@/utils/duration';

import {discardDraft} from '../record/drafts';
import {hasModifiedDraft} from '../record/record';
import {removeRecording, updateRecording} from '../record/recordings';
import type {DreamRecord} from '../record/types';
import type {SyncContext} from '../syncContext';

export type LoadState = {
  status: 'loading' | 'ready' | 'failed';
  /** Until a pull has completed, an empty device does not mean an empty account. */
  firstPullStatus: 'pending' | 'complete' | 'failed';
  /** Stored values that this version cannot parse. Nothing overwrites them. */
  unreadableIds: string[];
};

export type RecordLoader = {
  loadStore: StoreApi<LoadState>;
  /** Loads once. After a failure, the next call tries again. */
  loadRecords: () => Promise<void>;
};

/** Finishes what was in progress when the previous process was killed. */
async function recoverRecord(
  {recordingFiles}: SyncContext,
  storedRecord: DreamRecord,
): Promise<DreamRecord> {
  let record = storedRecord;
  for (const {id, stage, filePath} of storedRecord.localRecordings) {
    if (stage !== 'recording' || !filePath) {
      continue;
    }
    const byteCount = await recordingFiles.getFileSize(filePath);
    if (byteCount > 0) {
      record = updateRecording(record, id, {
        stage: 'draft',
        durationMs: estimateDurationMs(byteCount),
      });
    } else {
      await recordingFiles.deleteFile(filePath);
      record = removeRecording(record, id);
    }
  }
  return hasModifiedDraft(record) ? record : discardDraft(record);
}

export function createRecordLoader(context: SyncContext): RecordLoader {
  const {storage, index} = context;
  const loadStore = createStore<LoadState>(() => ({
    status: 'loading',
    firstPullStatus: 'pending',
    unreadableIds: [],
  }));
  let currentLoad: Promise<void> | null = null;

  async function readIntoIndex(): Promise<void> {
    const cursor = await storage.readCursor();
    const {records, unreadableIds} = await storage.readRecords();
    // A dream that was started during the load is newer in memory.
    const storedRecords = records.filter(({id}) => !index.findRecord(id));
    const recoveredRecords = await Promise.all(
      storedRecords
        .filter(({draft}) => draft)
        .map(record => recoverRecord(context, record)),
    );
    index.setRecords([
      ...storedRecords.filter(({draft}) => !draft),
      ...recoveredRecords,
    ]);
    loadStore.setState({
      status: 'ready',
      firstPullStatus: cursor === null ? 'pending' : 'complete',
      unreadableIds,
    });
  }

  return {
    loadStore,
    loadRecords() {
      currentLoad ??= readIntoIndex().catch((error: unknown) => {
        currentLoad = null;
        loadStore.setState({status: 'failed'});
        throw error;
      });
      return currentLoad;
    },
  };
}
