import {useLocalSearchParams} from 'expo-router';
import type {ReactElement} from 'react';

import CoachScreen from '@/components/coach/CoachScreen';
import MissingDreamScreen from '@/components/dream/MissingDreamScreen';
import {useDreamDetail} from '@/hooks/dream/useDreamDetail';
import {getSavedFields} from '@/sync/record/record';
import {formatLongDate} from '@/utils/dates';

const INTRODUCTION = {
  title: 'What might it mean?',
  message:
    'The coach looks at this dream’s symbols and feelings, in the spirit of Jung.',
};

export default function DreamCoachRoute(): ReactElement {
  const {id} = useLocalSearchParams<{id: string}>();
  const {record} = useDreamDetail(id);
  if (!record) {
    return <MissingDreamScreen />;
  }
  const {title, dreamDate} = getSavedFields(record);
  return (
    <CoachScreen
      dreamId={record.id}
      caption={title ?? formatLongDate(dreamDate)}
      title="Your dream, reflected"
      introduction={INTRODUCTION}
    />
  );
}
