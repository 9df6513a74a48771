import type {ReactElement} from 'react';

import Notice from '@/components/common/Notice';
import {hasModifiedDraft} from '@/sync/record/record';
import type {DreamRecord} from '@/sync/record/types';
import {openDream, openEditor} from '@/utils/navigation';

import RecordNoticeCard from './RecordNoticeCard';
import SyncProblemNotice from './SyncProblemNotice';

type Props = {record: DreamRecord; unseenCopyId?: string};

export default function DreamNotices({
  record,
  unseenCopyId,
}: Props): ReactElement {
  return (
    <>
      <RecordNoticeCard record={record} />
      {unseenCopyId !== undefined && (
        <Notice
          tone="info"
          title="Your edit is in a private copy"
          message="This dream was changed or shared in the meantime, so both versions are kept."
          actions={[
            {label: 'Open the copy', onPress: () => openDream(unseenCopyId)},
          ]}
        />
      )}
      {hasModifiedDraft(record) ? (
        <Notice
          tone="info"
          title="You have unsaved changes"
          actions={[
            {label: 'Continue editing', onPress: () => openEditor(record.id)},
          ]}
        />
      ) : (
        <SyncProblemNotice record={record} />
      )}
    </>
  );
}
