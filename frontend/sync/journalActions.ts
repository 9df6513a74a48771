import {applyEdit} from './record/changes';
import {requestDeletion} from './record/deletion';
import {
  discardDraft,
  editDraft,
  openDraft,
  removeDraftRecording,
  saveDraft,
} from './record/drafts';
import {getSavedFields, hasModifiedDraft} from './record/record';
import {
  addRecording,
  removeRecording,
  updateRecording,
} from './record/recordings';
import {splitRecord} from './record/split';
import {retryRecord} from './record/transcripts';
import type {DreamFields, DreamRecord} from './record/types';
import type {SyncContext} from './syncContext';

/**
 * What the user can do to a record. Each promise resolves once the change is in
 * device storage and rejects if that write fails. None waits for the network.
 */
export type JournalActions = {
  openDraft: (id: string) => Promise<void>;
  editDraft: (id: string, fields: Partial<DreamFields>) => Promise<void>;
  /** Discards the draft if it is unmodified, and keeps it otherwise. */
  closeDraft: (id: string) => Promise<void>;
  saveDraft: (id: string) => Promise<void>;
  discardDraft: (id: string) => Promise<void>;
  beginRecording: (
    id: string,
    recordingId: string,
    filePath: string,
  ) => Promise<void>;
  finishRecording: (
    id: string,
    recordingId: string,
    durationMs: number,
  ) => Promise<void>;
  cancelRecording: (id: string, recordingId: string) => Promise<void>;
  removeDraftRecording: (id: string, recordingId: string) => Promise<void>;
  deleteDream: (id: string) => Promise<void>;
  splitDream: (id: string) => Promise<void>;
  retryRecord: (id: string) => Promise<void>;
  dismissNotice: (id: string) => Promise<void>;
};

type UserUpdate = (record: DreamRecord, conflictCopyId: string) => DreamRecord;

export function createJournalActions(
  {index, writer, createId, getCurrentTime}: SyncContext,
  syncRecord: (id: string) => Promise<void>,
): JournalActions {
  async function commitAndSync(id: string, update: UserUpdate): Promise<void> {
    const conflictCopyId = createId();
    await writer.commitUpdate(id, record => update(record, conflictCopyId));
    void syncRecord(id);
  }

  return {
    openDraft: id =>
      writer.stageUpdate(id, record => openDraft(record, getCurrentTime())),
    editDraft: (id, fields) =>
      writer.stageUpdate(id, record => editDraft(record, fields)),
    closeDraft: id =>
      writer
        .stageUpdate(id, record =>
          hasModifiedDraft(record) ? record : discardDraft(record),
        )
        .finally(() => void syncRecord(id)),
    saveDraft: id => commitAndSync(id, saveDraft),
    discardDraft: id => commitAndSync(id, discardDraft),

    beginRecording: (id, recordingId, filePath) =>
      writer.commitUpdate(id, record =>
        addRecording(
          openDraft(record, getCurrentTime()),
          recordingId,
          filePath,
        ),
      ),
    // Staged, so the audio is playable and uploads even if storage is full.
    finishRecording: (id, recordingId, durationMs) =>
      writer
        .stageUpdate(id, record =>
          updateRecording(record, recordingId, {stage: 'draft', durationMs}),
        )
        .finally(() => void syncRecord(id)),
    cancelRecording: (id, recordingId) =>
      writer.commitUpdate(id, record => removeRecording(record, recordingId)),
    removeDraftRecording: (id, recordingId) =>
      commitAndSync(id, record => removeDraftRecording(record, recordingId)),

    deleteDream: id => commitAndSync(id, requestDeletion),
    retryRecord: id => commitAndSync(id, retryRecord),
    dismissNotice: id =>
      writer.commitUpdate(id, record => ({...record, notice: null})),

    async splitDream(id) {
      const originalRecord = index.getRecord(id);
      const {firstBody, secondRecord} = splitRecord(originalRecord, createId);
      // The second part is written first, so a crash in between loses nothing.
      await commitAndSync(secondRecord.id, () => secondRecord);
      await commitAndSync(id, (record, conflictCopyId) =>
        getSavedFields(record).body === getSavedFields(originalRecord).body
          ? applyEdit(record, {conflictCopyId, fields: {body: firstBody}})
          : record,
      );
    },
  };
}
