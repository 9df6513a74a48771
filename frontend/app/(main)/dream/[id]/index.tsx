import {useLocalSearchParams} from 'expo-router';
import type {ReactElement} from 'react';

import NavigationBar from '@/components/common/NavigationBar';
import Screen from '@/components/common/Screen';
import ScrollPage from '@/components/common/ScrollPage';
import DreamMenu from '@/components/dream/DreamMenu';
import DreamNotices from '@/components/dream/DreamNotices';
import DreamText from '@/components/dream/DreamText';
import MissingDreamScreen from '@/components/dream/MissingDreamScreen';
import RatingSummary from '@/components/dream/RatingSummary';
import RecordingList from '@/components/recording/RecordingList';
import HiddenDreamNotice from '@/components/sharing/HiddenDreamNotice';
import VisibilityButton from '@/components/sharing/VisibilityButton';
import {useDreamDetail} from '@/hooks/dream/useDreamDetail';
import {getSavedFields} from '@/sync/record/record';
import {listSavedRecordings} from '@/sync/record/recordings';

export default function DreamDetailRoute(): ReactElement {
  const {id} = useLocalSearchParams<{id: string}>();
  const {record, unseenCopyId} = useDreamDetail(id);
  if (!record) {
    return <MissingDreamScreen />;
  }
  return (
    <Screen>
      <NavigationBar>
        <VisibilityButton record={record} />
        <DreamMenu dreamId={record.id} />
      </NavigationBar>
      <ScrollPage>
        <DreamNotices record={record} unseenCopyId={unseenCopyId} />
        <HiddenDreamNotice record={record} />
        <DreamText record={record} />
        <RatingSummary fields={getSavedFields(record)} />
        <RecordingList
          recordId={record.id}
          recordings={listSavedRecordings(record)}
        />
      </ScrollPage>
    </Screen>
  );
}
