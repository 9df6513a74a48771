import {useEffect} from 'react';

import {ignoreError} from '@/utils/ignoreError';

import {useAccount} from '../useAccount';

/** Keeps a draft open while the editor is mounted. Leaving keeps any recording. */
export function useDraftLifetime(recordId: string): void {
  const {journal, recorderStore} = useAccount();

  useEffect(() => {
    journal.openDraft(recordId).catch(ignoreError);
    return () => {
      const {stopRecording, clearNotice} = recorderStore.getState();
      void stopRecording().then(clearNotice);
      journal.closeDraft(recordId).catch(ignoreError);
    };
  }, [journal, recorderStore, recordId]);
}
