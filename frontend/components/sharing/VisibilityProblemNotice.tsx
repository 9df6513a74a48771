import type {ReactElement} from 'react';

import Notice from '@/components/common/Notice';
import {useIsOffline} from '@/hooks/useAccount';
import type {DreamRecord} from '@/sync/record/types';
import {
  getDisplayedVisibility,
  type VisibilityOutcome,
} from '@/sync/visibilityChanges';
import {getErrorMessage} from '@/utils/errorMessages';

type Props = {
  record: DreamRecord;
  outcome?: VisibilityOutcome;
  error: Error | null;
  isSubmitting: boolean;
};

export default function VisibilityProblemNotice({
  record,
  outcome,
  error,
  isSubmitting,
}: Props): ReactElement | null {
  const isOffline = useIsOffline();
  if (isSubmitting) {
    return null;
  }
  if (outcome === 'text_changed') {
    return (
      <Notice
        title="This dream changed on another device"
        message="Close this and read it again before you share it."
      />
    );
  }
  if (outcome === 'unsynced_changes') {
    return isOffline ? (
      <Notice
        title="Needs a connection"
        message="You can share this dream once it has synced."
      />
    ) : (
      <Notice
        title="Your latest changes haven’t synced"
        message="Save or discard any edits, let them sync, then share."
      />
    );
  }
  if (getDisplayedVisibility(record) === 'unconfirmed') {
    return (
      <Notice
        title="We couldn’t confirm your last change"
        message="Others may be able to see this dream. We’ll check as soon as you’re online."
      />
    );
  }
  // After `unconfirmed`, a pull has shown that the request did not take effect.
  return error || outcome === 'unconfirmed' ? (
    <Notice
      title={getErrorMessage(error)}
      message="Who can see this dream hasn’t changed."
    />
  ) : null;
}
