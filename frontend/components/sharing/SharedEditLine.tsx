import type {ReactElement} from 'react';

import StatusLine from '@/components/common/StatusLine';
import type {DreamRecord} from '@/sync/record/types';
import {getDisplayedVisibility} from '@/sync/visibilityChanges';

const MESSAGES = {
  unconfirmed: 'Others may be able to see this dream and your changes.',
  friends: 'Your friends can see this dream, and will see your changes.',
  public: 'Everyone can see this dream, and will see your changes.',
};

type Props = {record: DreamRecord};

export default function SharedEditLine({record}: Props): ReactElement | null {
  const visibility = getDisplayedVisibility(record);
  if (visibility === 'private') {
    return null;
  }
  return <StatusLine icon="people-outline" message={MESSAGES[visibility]} />;
}
