import type {Visibility} from '@moonwake/contracts/dream';
import {useMutation} from '@tanstack/react-query';
import {useState} from 'react';

import {VISIBILITY_OPTIONS} from '@/constants/sharing';
import {getSavedFields} from '@/sync/record/record';
import type {DreamRecord} from '@/sync/record/types';
import {
  getDisplayedVisibility,
  type VisibilityOutcome,
} from '@/sync/visibilityChanges';

import {resetFeeds} from '../feed/postCache';
import {useAccount} from '../useAccount';
import {useSnackbar} from '../useSnackbar';

type VisibilityForm = {
  /** Null while the current visibility is unconfirmed and the user has chosen none. */
  selection: Visibility | null;
  hasChoice: boolean;
  outcome?: VisibilityOutcome;
  error: Error | null;
  isSubmitting: boolean;
  selectVisibility: (visibility: Visibility) => void;
  submitForm: () => void;
};

export function useVisibilityForm(
  record: DreamRecord,
  onDone: () => void,
): VisibilityForm {
  const {journal, queryClient} = useAccount();
  const {showSnackbar} = useSnackbar();
  // Captured once, because a pull can replace the text while the sheet covers it.
  const [displayedText] = useState(() => getSavedFields(record));
  const [choice, setChoice] = useState<Visibility | null>(null);
  const change = useMutation({
    mutationFn: (visibility: Visibility) =>
      journal.changeVisibility({dreamId: record.id, visibility, displayedText}),
    // The sheet can be closed before the request fails.
    onError: () => showSnackbar('Couldn’t change who can see this dream'),
    onSuccess(outcome, visibility) {
      resetFeeds(queryClient);
      if (outcome === 'changed') {
        showSnackbar(VISIBILITY_OPTIONS[visibility].confirmation);
        onDone();
      }
    },
  });

  const currentVisibility = getDisplayedVisibility(record);
  // A choice that equals the snapshot is sent too, because the snapshot can be stale.
  const hasChoice = choice !== null;
  return {
    selection:
      choice ??
      (currentVisibility === 'unconfirmed' ? null : currentVisibility),
    hasChoice,
    outcome: hasChoice ? change.data : undefined,
    error: change.error,
    isSubmitting: change.isPending,
    selectVisibility(visibility) {
      if (!change.isPending) {
        change.reset();
        setChoice(visibility);
      }
    },
    submitForm: () => (hasChoice ? change.mutate(choice) : onDone()),
  };
}
