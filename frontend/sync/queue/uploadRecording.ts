import {uploadFile} from '@/services/uploadApi';

import {rejectChanges} from '../record/operations';
import {
  isAwaitingTranscript,
  removeRecording,
  updateRecording,
} from '../record/recordings';
import type {DreamRecord, Recording, Rejection} from '../record/types';
import type {SyncContext} from '../syncContext';
import {getRejection} from './rejection';

function rejectUpload(
  record: DreamRecord,
  recording: Recording,
  rejection: Rejection,
): DreamRecord {
  const updatedRecord = isAwaitingTranscript(recording)
    ? updateRecording(record, recording.id, {transcriptStatus: 'failed'})
    : record;
  return recording.stage === 'saved'
    ? rejectChanges(updatedRecord, rejection)
    : updatedRecord;
}

export async function uploadRecording(
  {client, recordingFiles, writer}: SyncContext,
  recordId: string,
  recording: Recording,
): Promise<void> {
  const filePart =
    recording.filePath &&
    (await recordingFiles.createUploadPart(recording.filePath));
  if (!filePart) {
    return writer.commitUpdate(recordId, record => ({
      ...removeRecording(record, recording.id),
      notice: 'recording_missing',
    }));
  }
  try {
    const audioKey = await uploadFile(
      client,
      {id: recording.id, purpose: 'audio'},
      filePart,
    );
    await writer.commitUpdate(recordId, record =>
      updateRecording(record, recording.id, {audioKey}),
    );
  } catch (error) {
    const rejection = getRejection(error);
    if (!rejection) {
      throw error;
    }
    await writer.commitUpdate(recordId, record =>
      rejectUpload(record, recording, rejection),
    );
  }
}
