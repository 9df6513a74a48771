import type {ReactElement} from 'react';

import Notice from '@/components/common/Notice';
import {useAccount} from '@/hooks/useAccount';
import {useSnackbar} from '@/hooks/useSnackbar';
import type {DreamRecord, RecordNotice} from '@/sync/record/types';

const NOTICE_TEXTS: Record<RecordNotice, {title: string; message: string}> = {
  conflict_copy: {
    title: 'This is a private copy',
    message:
      'The original was changed, shared or deleted before these words reached it, so they’re kept here.',
  },
  deletion_dropped: {
    title: 'This dream wasn’t deleted',
    message:
      'It was changed on another device first. Delete it again if you still want to.',
  },
  recording_missing: {
    title: 'A recording is missing',
    message:
      'Its file is no longer on this phone, so it couldn’t be uploaded. Your text is unchanged.',
  },
};

type Props = {record: DreamRecord};

export default function RecordNoticeCard({record}: Props): ReactElement | null {
  const {journal} = useAccount();
  const {showStorageError} = useSnackbar();
  if (!record.notice) {
    return null;
  }
  return (
    <Notice
      tone="info"
      {...NOTICE_TEXTS[record.notice]}
      actions={[
        {
          label: 'Got it',
          onPress: () =>
            void journal.dismissNotice(record.id).catch(showStorageError),
        },
      ]}
    />
  );
}
