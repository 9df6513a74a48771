import type {KeyValueStorage} from '@/adapters/storage/types';

import {isEmptyRecord} from '../record/record';
import type {DreamRecord} from '../record/types';

const FORMAT_VERSION = 1;
/** Bounds the size of one response from the native module. */
const READ_BATCH_SIZE = 500;

type StoredValue = {formatVersion: number; record: DreamRecord};

export type RecordStorage = {
  /** Rejects if a read fails. A value that cannot be parsed is left in storage. */
  readRecords: () => Promise<{records: DreamRecord[]; unreadableIds: string[]}>;
  /** Removes the records that are empty and writes the others. */
  writeRecords: (records: DreamRecord[]) => Promise<void>;
  readCursor: () => Promise<string | null>;
  writeCursor: (cursor: string) => Promise<void>;
  removeCursor: () => Promise<void>;
};

/** Every storage key that holds an account's data starts with this prefix. */
export function getAccountKeyPrefix(accountId: string): string {
  return `account:${accountId}:`;
}

function parseRecord(json: string): DreamRecord | null {
  try {
    const {formatVersion, record} = JSON.parse(json) as StoredValue;
    return formatVersion === FORMAT_VERSION ? record : null;
  } catch {
    return null;
  }
}

// One key per record, because Android cannot read a value above about 2 MB.
export function createRecordStorage(
  storage: KeyValueStorage,
  accountId: string,
): RecordStorage {
  const recordKeyPrefix = `${getAccountKeyPrefix(accountId)}dream:`;
  const cursorKey = `${getAccountKeyPrefix(accountId)}cursor`;

  return {
    async readRecords() {
      const keys = (await storage.getAllKeys()).filter(key =>
        key.startsWith(recordKeyPrefix),
      );
      const records: DreamRecord[] = [];
      const unreadableIds: string[] = [];
      for (let index = 0; index < keys.length; index += READ_BATCH_SIZE) {
        const entries = await storage.multiGet(
          keys.slice(index, index + READ_BATCH_SIZE),
        );
        for (const [key, json] of entries) {
          const record = json && parseRecord(json);
          if (record) {
            records.push(record);
          } else if (json !== null) {
            unreadableIds.push(key.slice(recordKeyPrefix.length));
          }
        }
      }
      return {records, unreadableIds};
    },

    async writeRecords(records) {
      const entries = records
        .filter(record => !isEmptyRecord(record))
        .map((record): [string, string] => [
          recordKeyPrefix + record.id,
          JSON.stringify({
            formatVersion: FORMAT_VERSION,
            record,
          } satisfies StoredValue),
        ]);
      const emptyKeys = records
        .filter(isEmptyRecord)
        .map(({id}) => recordKeyPrefix + id);
      // AsyncStorage rejects an empty batch.
      if (entries.length > 0) {
        await storage.multiSet(entries);
      }
      if (emptyKeys.length > 0) {
        await storage.multiRemove(emptyKeys);
      }
    },

    readCursor: () => storage.getItem(cursorKey),
    writeCursor: cursor => storage.setItem(cursorKey, cursor),
    removeCursor: () => storage.multiRemove([cursorKey]),
  };
}
