import {useEffect} from 'react';

import {ignoreError} from '@/utils/ignoreError';

import {useAccount} from '../useAccount';

/** Keeps a draft open while the editor is mounted. Leaving keeps any recording. */
export function useDraftLifetime(recordId: string): void {
  const {journal, recorderStore} = useAccount();

  useEffect(() => {
    journal.openDraft(recordId).catch(ignoreError);
    return () => {
      const {phase, stopRecording, clearNotice} = recorderStore.getState();
      const closeDraft = (): void => {
        clearNotice();
        journal.closeDraft(recordId).catch(ignoreError);
      };
      if (phase === 'idle') {
        closeDraft();
      } else {
        // Whether the draft is modified depends on how the recording ends.
        void stopRecording().then(closeDraft);
      }
    };
  }, [journal, recorderStore, recordId]);
}
