import type {ReactElement} from 'react';
import {View} from 'react-native';

import StatusLine from '@/components/common/StatusLine';
import TextLink from '@/components/common/TextLink';
import {useNewDream} from '@/hooks/journal/useNewDream';

export default function RestoredDraftLine(): ReactElement {
  const {replaceWithNewDream} = useNewDream();
  return (
    <View className="-my-3 flex-row items-center justify-between gap-3">
      <StatusLine icon="create-outline" message="Your unfinished draft" />
      <TextLink label="Start another" onPress={replaceWithNewDream} />
    </View>
  );
}
