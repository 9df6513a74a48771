import {clearEmptyChanges} from '../record/changes';
import {
  createConflictCopy,
  rebaseChanges,
  removeCopiedChanges,
} from '../record/conflicts';
import {getNextStep, type SyncStep} from '../record/nextStep';
import {prepareOperation} from '../record/operations';
import type {DreamRecord} from '../record/types';
import type {SyncContext} from '../syncContext';
import type {TaskOutcome} from './retryingTask';
import {sendOperation} from './sendOperation';
import {transcribeRecording} from './transcribeRecording';
import {uploadRecording} from './uploadRecording';

/** Forces backoff if the server keeps refusing in a way that causes a resend. */
const MAX_STEP_COUNT = 40;

const LOCAL_STEP_UPDATES = {
  clear: clearEmptyChanges,
  rebase: rebaseChanges,
  prepare: prepareOperation,
};

type CopyListener = (copyId: string) => void;

async function performStep(
  context: SyncContext,
  record: DreamRecord,
  step: SyncStep,
  onCopyCreated: CopyListener,
): Promise<TaskOutcome> {
  const {index, writer, createId} = context;
  switch (step.type) {
    case 'transcribe':
      return transcribeRecording(
        context,
        record.id,
        step.recording,
        step.audioKey,
      );
    case 'upload':
      await uploadRecording(context, record.id, step.recording);
      return 'done';
    case 'send':
      await sendOperation(context, record.id, step.operation);
      return 'done';
    case 'copy': {
      // The copy is written first, so a crash between the writes loses nothing.
      if (!index.findRecord(step.copyId)) {
        const copy = createConflictCopy(record, step.copyId, createId());
        await writer.commitUpdate(step.copyId, () => copy);
        onCopyCreated(step.copyId);
      }
      await writer.commitUpdate(record.id, latestRecord =>
        removeCopiedChanges(latestRecord, step.copyId),
      );
      return 'done';
    }
    default:
      // A write that is ahead in the queue can change which step is next.
      await writer.commitUpdate(record.id, latestRecord =>
        getNextStep(latestRecord)?.type === step.type
          ? LOCAL_STEP_UPDATES[step.type](latestRecord)
          : latestRecord,
      );
      return 'done';
  }
}

/** Performs the record's steps until it is synced or has to wait. */
export async function pushRecord(
  context: SyncContext,
  recordId: string,
  onCopyCreated: CopyListener,
): Promise<TaskOutcome> {
  for (let stepCount = 0; stepCount < MAX_STEP_COUNT; stepCount += 1) {
    const record = context.index.getRecord(recordId);
    const step = getNextStep(record);
    if (!step) {
      return 'done';
    }
    const outcome = await performStep(context, record, step, onCopyCreated);
    if (outcome !== 'done') {
      return outcome;
    }
  }
  return 'retry';
}
