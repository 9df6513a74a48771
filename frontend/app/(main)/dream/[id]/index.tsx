import {useLocalSearchParams} from 'expo-router';
import type {ReactElement} from 'react';

import NavigationBar from '@/components/common/NavigationBar';
import Screen from '@/components/common/Screen';
import DreamMenu from '@/components/dream/DreamMenu';
import DreamPage from '@/components/dream/DreamPage';
import MissingDreamScreen from '@/components/dream/MissingDreamScreen';
import VisibilityButton from '@/components/sharing/VisibilityButton';
import {useDreamDetail} from '@/hooks/dream/useDreamDetail';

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
      <DreamPage key={record.id} record={record} unseenCopyId={unseenCopyId} />
    </Screen>
  );
}
