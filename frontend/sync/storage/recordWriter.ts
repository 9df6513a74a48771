import type {RecordingFiles} from '@/adapters/recordingFiles/types';
import {ignoreError} from '@/utils/ignoreError';

import type {DreamRecord} from '../record/types';
import type {RecordIndex} from './recordIndex';
import {cleanUpRecordingFiles} from './recordingCleanup';
import type {RecordStorage} from './recordStorage';

/** Must be pure: the writer can apply it more than once. */
export type RecordUpdate = (record: DreamRecord) => DreamRecord;

export type RecordWriter = {
  /** Writes to storage, then to the index. A failed write changes nothing. */
  commitUpdate: (id: string, update: RecordUpdate) => Promise<void>;
  commitUpdates: (
    updates: {id: string; update: RecordUpdate}[],
  ) => Promise<void>;
  commitCursor: (cursor: string) => Promise<void>;
  /** Writes to the index at once, then to storage. For input that must not lag. */
  stageUpdate: (id: string, update: RecordUpdate) => Promise<void>;
  /** Waits for the queued writes. Later writes reject. */
  closeWriter: () => Promise<void>;
};

export function createRecordWriter(
  storage: RecordStorage,
  index: RecordIndex,
  files: RecordingFiles,
): RecordWriter {
  let lastWrite: Promise<void> = Promise.resolve();
  let isClosed = false;

  function enqueueWrite(performWrite: () => Promise<void>): Promise<void> {
    if (isClosed) {
      return Promise.reject(new Error('RecordWriter is closed'));
    }
    const result = lastWrite.then(performWrite);
    lastWrite = result.catch(ignoreError);
    return result;
  }

  const commitUpdates: RecordWriter['commitUpdates'] = updates =>
    enqueueWrite(async () => {
      const writes = updates
        .map(({id, update}) => {
          const previousRecord = index.getRecord(id);
          return {update, previousRecord, record: update(previousRecord)};
        })
        .filter(({previousRecord, record}) => record !== previousRecord);
      if (writes.length === 0) {
        return;
      }
      await storage.writeRecords(writes.map(({record}) => record));

      index.setRecords(
        writes.map(({update, previousRecord, record}) => {
          // An update staged during the write is kept. Its own write is queued.
          const latestRecord = index.findRecord(record.id) ?? previousRecord;
          return latestRecord === previousRecord
            ? record
            : update(latestRecord);
        }),
      );
      for (const {previousRecord, record} of writes) {
        await cleanUpRecordingFiles(files, index, previousRecord, record).catch(
          ignoreError,
        );
      }
    });

  return {
    commitUpdates,
    commitUpdate: (id, update) => commitUpdates([{id, update}]),
    commitCursor: cursor => enqueueWrite(() => storage.writeCursor(cursor)),

    stageUpdate(id, update) {
      index.setRecords([update(index.getRecord(id))]);
      return enqueueWrite(() => storage.writeRecords([index.getRecord(id)]));
    },

    closeWriter() {
      isClosed = true;
      return lastWrite;
    },
  };
}
