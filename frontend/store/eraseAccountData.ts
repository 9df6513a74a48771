import type {Adapters} from '@/adapters/types';
import {getAccountKeyPrefix} from '@/sync/storage/recordStorage';

import type {Account} from './account';

/** Removes what sign-out keeps: unsynced dreams and their audio. The account must be closed. */
export async function eraseAccountData(
  {keyValueStorage, recordingFiles}: Adapters,
  {id, journal}: Account,
): Promise<void> {
  const filePaths = journal.index
    .getAllRecords()
    .flatMap(record => record.localRecordings)
    .map(recording => recording.filePath)
    .filter(filePath => filePath !== null);
  await Promise.allSettled(
    filePaths.map(filePath => recordingFiles.deleteFile(filePath)),
  );

  const keys = (await keyValueStorage.getAllKeys()).filter(key =>
    key.startsWith(getAccountKeyPrefix(id)),
  );
  // AsyncStorage rejects an empty batch.
  if (keys.length > 0) {
    await keyValueStorage.multiRemove(keys);
  }
}
