import type {Dream} from '@moonwake/contracts/dream';

import type {DreamRecord} from './types';

/** Replaces the snapshot unless `dream` is older. Pending changes are kept. */
export function applySnapshot(record: DreamRecord, dream: Dream): DreamRecord {
  if (
    record.snapshot &&
    record.snapshot.changeSequence >= dream.changeSequence
  ) {
    return record;
  }
  return {
    ...record,
    snapshot: dream,
    createdAt: dream.createdAt,
    localRecordings: record.localRecordings.map(recording =>
      dream.recordings.some(({audioKey}) => audioKey === recording.audioKey)
        ? {...recording, stage: 'synced'}
        : recording,
    ),
  };
}

export function applyTombstone(record: DreamRecord): DreamRecord {
  return {...record, isDeletedOnServer: true};
}
