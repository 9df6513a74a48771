import {useLocalSearchParams} from 'expo-router';
import type {ReactElement} from 'react';

import Chip from '@/components/common/Chip';
import NavigationBar from '@/components/common/NavigationBar';
import Screen from '@/components/common/Screen';
import ScrollPage from '@/components/common/ScrollPage';
import DreamMenu from '@/components/dream/DreamMenu';
import DreamNotices from '@/components/dream/DreamNotices';
import DreamText from '@/components/dream/DreamText';
import MissingDreamScreen from '@/components/dream/MissingDreamScreen';
import RatingSummary from '@/components/dream/RatingSummary';
import RecordingList from '@/components/recording/RecordingList';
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
        <Chip label="Private" icon="lock-closed" size="large" />
        <DreamMenu dreamId={record.id} />
      </NavigationBar>
      <ScrollPage>
        <DreamNotices record={record} unseenCopyId={unseenCopyId} />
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
