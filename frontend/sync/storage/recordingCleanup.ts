import type {RecordingFiles} from '@/adapters/recordingFiles/types';

import {isEmptyRecord} from '../record/record';
import type {DreamRecord, Recording} from '../record/types';
import type {RecordIndex} from './recordIndex';

function listReferencedRecordings(record: DreamRecord): Recording[] {
  return record.localRecordings.length === 0 || isEmptyRecord(record)
    ? []
    : record.localRecordings;
}

/**
 * Runs after a write has replaced `previousRecord` with `record`. Deletes the
 * files that no record references, and moves to the cache those that the server
 * now has. A conflict copy can share a file with its original.
 */
export async function cleanUpRecordingFiles(
  files: RecordingFiles,
  index: RecordIndex,
  previousRecord: DreamRecord,
  record: DreamRecord,
): Promise<void> {
  for (const {filePath, stage} of previousRecord.localRecordings) {
    const currentStage = listReferencedRecordings(record).find(
      recording => recording.filePath === filePath,
    )?.stage;
    const isReleased =
      !currentStage || (currentStage === 'synced' && stage !== 'synced');
    if (!filePath || !isReleased) {
      continue;
    }
    const references = index
      .getAllRecords()
      .flatMap(listReferencedRecordings)
      .filter(recording => recording.filePath === filePath);
    if (references.length === 0) {
      await files.deleteFile(filePath);
    } else if (references.every(reference => reference.stage === 'synced')) {
      await files.moveToCache(filePath);
    }
  }
}
