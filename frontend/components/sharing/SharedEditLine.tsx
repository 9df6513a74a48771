import type {ReactElement} from 'react';

import StatusLine from '@/components/common/StatusLine';
import type {DreamRecord} from '@/sync/record/types';

const MESSAGES = {
  friends: 'Your friends can see this dream, and will see your changes.',
  public: 'Everyone can see this dream, and will see your changes.',
};

type Props = {record: DreamRecord};

export default function SharedEditLine({
  record: {snapshot},
}: Props): ReactElement | null {
  if (!snapshot || snapshot.visibility === 'private') {
    return null;
  }
  return (
    <StatusLine icon="people-outline" message={MESSAGES[snapshot.visibility]} />
  );
}
