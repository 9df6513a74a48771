import {router} from 'expo-router';
import {useRef, useState} from 'react';

import {openDraft} from '@/sync/record/drafts';
import {
  getLatestFields,
  hasModifiedDraft,
  hasSavedDream,
} from '@/sync/record/record';
import {
  isAwaitingTranscript,
  listLatestRecordings,
} from '@/sync/record/recordings';
import type {DreamFields, DreamRecord, Recording} from '@/sync/record/types';
import {getDisplayedVisibility} from '@/sync/visibilityChanges';
import {findDraftErrors, type DraftErrors} from '@/utils/draftValidation';
import {playSuccessHaptic} from '@/utils/haptics';
import {navigateBack} from '@/utils/navigation';

import {useAccount} from '../useAccount';
import {useSnackbar} from '../useSnackbar';
import {useDraftLifetime} from './useDraftLifetime';

export type DreamEditor = {
  fields: DreamFields;
  recordings: Recording[];
  errors: DraftErrors;
  isNewDream: boolean;
  isRestoredDraft: boolean;
  isModified: boolean;
  hasContent: boolean;
  hasStorageError: boolean;
  editFields: (fields: Partial<DreamFields>) => void;
  removeRecording: (recordingId: string) => void;
  saveDream: () => void;
  discardDraft: () => void;
};

export function useDreamEditor(record: DreamRecord): DreamEditor {
  const {journal} = useAccount();
  const {showSnackbar, showStorageError} = useSnackbar();
  const [isNewDream] = useState(() => !hasSavedDream(record));
  const [isRestoredDraft] = useState(
    () =>
      hasModifiedDraft(record) &&
      record.localRecordings.every(({stage}) => stage !== 'recording'),
  );
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [hasStorageError, setHasStorageError] = useState(false);
  const isFinishing = useRef(false);
  useDraftLifetime(record.id);

  // The record has no draft on the first render or during the exit animation.
  const fields = getLatestFields(openDraft(record, new Date()));
  const recordings = listLatestRecordings(record);
  const errors = findDraftErrors(fields, recordings.length > 0);

  /** Leaves the editor only after `writeDraft` has succeeded, and only once. */
  function finishEditing(
    writeDraft: (id: string) => Promise<void>,
    leaveEditor: () => void,
  ): void {
    if (isFinishing.current) {
      return;
    }
    isFinishing.current = true;
    writeDraft(record.id).then(leaveEditor, () => {
      isFinishing.current = false;
      setHasStorageError(true);
    });
  }

  return {
    fields,
    recordings,
    errors: hasSubmitted ? errors : {...errors, body: undefined},
    isNewDream,
    isRestoredDraft,
    isModified: hasModifiedDraft(record),
    hasContent: fields.body.trim() !== '' || recordings.length > 0,
    hasStorageError,

    editFields(changedFields) {
      journal.editDraft(record.id, changedFields).then(
        () => setHasStorageError(false),
        () => setHasStorageError(true),
      );
    },

    removeRecording: recordingId =>
      void journal
        .removeDraftRecording(record.id, recordingId)
        .catch(showStorageError),

    saveDream() {
      setHasSubmitted(true);
      // The title and the tags can be scrolled out of view.
      const hiddenError = errors.title ?? errors.tags;
      if (hiddenError) {
        showSnackbar(hiddenError);
      } else if (
        getDisplayedVisibility(record) !== 'private' &&
        recordings.some(isAwaitingTranscript)
      ) {
        showSnackbar(
          'This dream is shared, so read the transcript before you save. Your recording is kept.',
        );
      } else if (!errors.body) {
        finishEditing(journal.saveDraft, () => {
          playSuccessHaptic();
          router.dismissTo(`/dream/${record.id}`);
        });
      }
    },

    discardDraft: () => finishEditing(journal.discardDraft, navigateBack),
  };
}
