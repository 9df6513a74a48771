import {
  createEmptyRecord,
  getDreamDate,
  isListedRecord,
} from '../record/record';
import type {DreamRecord} from '../record/types';

/** The in-memory state of every record. Screens subscribe to it. */
export type RecordIndex = {
  findRecord: (id: string) => DreamRecord | undefined;
  /** Returns an empty record for an unknown `id`. */
  getRecord: (id: string) => DreamRecord;
  getAllRecords: () => DreamRecord[];
  /** Returns the records that Journal shows, newest dream date first. */
  getListedRecords: () => DreamRecord[];
  setRecords: (records: DreamRecord[]) => void;
  subscribe: (listener: () => void) => () => void;
};

function sortNewestFirst(records: DreamRecord[]): DreamRecord[] {
  return records
    .map(record => ({
      record,
      sortKey: getDreamDate(record) + record.createdAt + record.id,
    }))
    .sort((first, second) => (first.sortKey < second.sortKey ? 1 : -1))
    .map(({record}) => record);
}

export function createRecordIndex(): RecordIndex {
  const recordsById = new Map<string, DreamRecord>();
  const listeners = new Set<() => void>();
  // Sorted on demand, so a write does not depend on the size of the journal.
  let listedRecords: DreamRecord[] | null = null;

  return {
    findRecord: id => recordsById.get(id),
    getRecord: id => recordsById.get(id) ?? createEmptyRecord(id),
    getAllRecords: () => [...recordsById.values()],

    getListedRecords() {
      listedRecords ??= sortNewestFirst(
        [...recordsById.values()].filter(isListedRecord),
      );
      return listedRecords;
    },

    setRecords(records) {
      records.forEach(record => recordsById.set(record.id, record));
      listedRecords = null;
      listeners.forEach(listener => listener());
    },

    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
