import {
  missingAudioDetailsSchema,
  revisionConflictDetailsSchema,
} from '@moonwake/contracts/dream';

import type {ApiClient} from '@/services/apiClient';
import {createDream, deleteDream, updateDream} from '@/services/dreamApi';
import {RequestError} from '@/utils/requestError';

import {completeDeletion} from '../record/deletion';
import {acknowledgeOperation, rejectChanges} from '../record/operations';
import {resetUploads} from '../record/recordings';
import {applySnapshot, applyTombstone} from '../record/snapshots';
import type {Operation} from '../record/types';
import type {RecordUpdate} from '../storage/recordWriter';
import type {SyncContext} from '../syncContext';
import {getRejection} from './rejection';

async function performRequest(
  client: ApiClient,
  recordId: string,
  operation: Operation,
): Promise<RecordUpdate> {
  if (operation.type === 'delete') {
    await deleteDream(client, recordId, operation.baseRevision);
    return completeDeletion;
  }
  const dream =
    operation.type === 'create'
      ? await createDream(client, operation.request)
      : await updateDream(client, recordId, operation.request);
  return record => acknowledgeOperation(record, dream);
}

const applyRemoteDeletion: RecordUpdate = record =>
  applyTombstone({...record, operation: null});

/** Rethrows a transient error, so that the operation is retried unchanged. */
function interpretError(error: unknown, operation: Operation): RecordUpdate {
  const rejection = getRejection(error);
  if (!rejection || !(error instanceof RequestError)) {
    throw error;
  }
  if (error.code === 'revision_conflict') {
    const {dream} = revisionConflictDetailsSchema.parse(error.details);
    return record => applySnapshot({...record, operation: null}, dream);
  }
  if (error.code === 'dream_deleted') {
    return applyRemoteDeletion;
  }
  if (error.code === 'not_found' && operation.type === 'delete') {
    return completeDeletion;
  }
  const missingAudio = missingAudioDetailsSchema.safeParse(error.details).data;
  if (missingAudio) {
    return record =>
      resetUploads({...record, operation: null}, missingAudio.audioKeys);
  }
  // The database was restored from before the dream existed, so the text becomes a copy.
  if (error.code === 'not_found' && operation.type === 'update') {
    return applyRemoteDeletion;
  }
  return record => rejectChanges(record, rejection);
}

export async function sendOperation(
  {client, writer}: SyncContext,
  recordId: string,
  operation: Operation,
): Promise<void> {
  const update = await performRequest(client, recordId, operation).catch(
    (error: unknown) => interpretError(error, operation),
  );
  await writer.commitUpdate(recordId, update);
}
