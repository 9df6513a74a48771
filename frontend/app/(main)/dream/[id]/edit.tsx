import {useLocalSearchParams} from 'expo-router';
import type {ReactElement} from 'react';

import MissingDreamScreen from '@/components/dream/MissingDreamScreen';
import EditorScreen from '@/components/editor/EditorScreen';
import {useRecord} from '@/hooks/journal/useRecords';

export default function EditorRoute(): ReactElement {
  const {id} = useLocalSearchParams<{id: string}>();
  const record = useRecord(id);
  return record ? (
    <EditorScreen key={id} record={record} />
  ) : (
    <MissingDreamScreen />
  );
}
