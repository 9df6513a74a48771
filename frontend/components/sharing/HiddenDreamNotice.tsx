import type {ReactElement} from 'react';

import Notice from '@/components/common/Notice';
import type {DreamRecord} from '@/sync/record/types';

type Props = {record: DreamRecord};

export default function HiddenDreamNotice({
  record,
}: Props): ReactElement | null {
  return record.snapshot?.hidden ? (
    <Notice
      title="Hidden from other people"
      message="This dream was reported, so it doesn’t appear in feeds or on the map. It stays in your journal."
    />
  ) : null;
}
