import {createEmptyRecord, hasUnsyncedData} from '../record/record';
import {hasFailedTranscript, listSavedRecordings} from '../record/recordings';
import type {SyncContext} from '../syncContext';
import {cleanUpRecordingFiles} from './recordingCleanup';

/** Removes what the server also has. The writer must be closed. */
export async function clearSyncedData({
  storage,
  index,
  recordingFiles,
}: SyncContext): Promise<void> {
  // A cursor that outlived its snapshots would hide them from the next pull.
  await storage.removeCursor();

  const syncedRecords = index.getAllRecords().filter(
    record =>
      !hasUnsyncedData(record) &&
      // Only this device can retry the transcript.
      !hasFailedTranscript(listSavedRecordings(record)),
  );
  const emptyRecords = syncedRecords.map(({id}) => createEmptyRecord(id));
  await storage.writeRecords(emptyRecords);
  index.setRecords(emptyRecords);
  for (const record of syncedRecords) {
    await cleanUpRecordingFiles(
      recordingFiles,
      index,
      record,
      index.getRecord(record.id),
    );
  }
}
