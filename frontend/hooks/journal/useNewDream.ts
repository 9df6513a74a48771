import {differenceInHours} from 'date-fns/differenceInHours';
import {router} from 'expo-router';

import type {DreamRecord} from '@/sync/record/types';
import {ignoreError} from '@/utils/ignoreError';
import {openEditor} from '@/utils/navigation';

import {useAccount} from '../useAccount';
import {useRuntime} from '../useRuntime';

/** An older draft belongs to another night. It stays listed in Journal. */
const DRAFT_RESUME_HOURS = 12;

type NewDreamActions = {
  /** Opens tonight's unfinished draft, or a new one if there is none. */
  openNewDream: () => void;
  recordNewDream: () => void;
  /** Switches the open editor to a new draft and keeps the current one. */
  replaceWithNewDream: () => void;
};

function isResumableDraft({
  draft,
  snapshot,
  changes,
  createdAt,
}: DreamRecord): boolean {
  return (
    draft !== null &&
    !snapshot &&
    !changes &&
    differenceInHours(new Date(), createdAt) < DRAFT_RESUME_HOURS
  );
}

export function useNewDream(): NewDreamActions {
  const {journal, recorderStore} = useAccount();
  const {createId} = useRuntime().adapters;

  function createDraft(): string {
    const recordId = createId();
    // The editor reports a storage failure once there is something to store.
    journal.openDraft(recordId).catch(ignoreError);
    return recordId;
  }

  return {
    openNewDream() {
      const [latestDraft] = journal.index
        .getAllRecords()
        .filter(isResumableDraft)
        .sort((first, second) =>
          second.createdAt.localeCompare(first.createdAt),
        );
      openEditor(latestDraft?.id ?? createDraft());
    },

    recordNewDream() {
      const recordId = createDraft();
      openEditor(recordId);
      void recorderStore.getState().startRecording(recordId);
    },

    replaceWithNewDream: () => router.setParams({id: createDraft()}),
  };
}
