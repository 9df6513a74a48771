import {isActiveJob} from '@moonwake/contracts/generationJobs';
import {useEffect, useRef, type ReactElement} from 'react';
import type {KeyboardAwareScrollViewRef} from 'react-native-keyboard-controller';

import ScrollPage from '@/components/common/ScrollPage';
import ActionTiles from '@/components/generation/ActionTiles';
import GenerationFooter from '@/components/generation/GenerationFooter';
import MediaGallery from '@/components/media/MediaGallery';
import RecordingList from '@/components/recording/RecordingList';
import HiddenDreamNotice from '@/components/sharing/HiddenDreamNotice';
import {useDreamActions} from '@/hooks/generation/useDreamActions';
import {useJobPolling} from '@/hooks/generation/useJobPolling';
import {getSavedFields} from '@/sync/record/record';
import {listSavedRecordings} from '@/sync/record/recordings';
import type {DreamRecord} from '@/sync/record/types';

import DreamNotices from './DreamNotices';
import DreamText from './DreamText';
import RatingSummary from './RatingSummary';

type Props = {record: DreamRecord; unseenCopyId?: string};

/** Dream Detail below its navigation bar. */
export default function DreamPage({record, unseenCopyId}: Props): ReactElement {
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const actions = useDreamActions(record);
  const media = record.snapshot?.media ?? [];
  const startedItemId = media.slice(0, 1).find(isActiveJob)?.id;
  useJobPolling([record]);

  // The gallery is out of view when the job was started below a long text.
  useEffect(() => {
    if (startedItemId) {
      scrollRef.current?.scrollTo({y: 0});
    }
  }, [startedItemId]);

  return (
    <ScrollPage
      scrollRef={scrollRef}
      footer={<GenerationFooter actions={actions} media={media} />}
    >
      <DreamNotices record={record} unseenCopyId={unseenCopyId} />
      <HiddenDreamNotice record={record} />
      <MediaGallery media={media} onRetry={actions.retryItem} />
      <DreamText record={record} />
      <RecordingList
        recordId={record.id}
        recordings={listSavedRecordings(record)}
      />
      <RatingSummary fields={getSavedFields(record)} />
      <ActionTiles actions={actions} />
    </ScrollPage>
  );
}
