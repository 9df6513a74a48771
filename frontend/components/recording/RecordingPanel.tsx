import {useState, type ReactElement} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import Dialog from '@/components/common/Dialog';
import Icon from '@/components/common/Icon';
import PageTitle from '@/components/common/PageTitle';
import Text from '@/components/common/Text';
import Touchable from '@/components/common/Touchable';

import LevelMeter from './LevelMeter';
import RecordingProgress from './RecordingProgress';
import RecordingTimer from './RecordingTimer';

type Props = {title: string; onStop: () => void; onDiscard: () => void};

export default function RecordingPanel({
  title,
  onStop,
  onDiscard,
}: Props): ReactElement {
  const insets = useSafeAreaInsets();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  return (
    <View className="flex-1 px-5" style={{paddingBottom: insets.bottom + 24}}>
      <PageTitle title={title} />
      <View className="flex-1 justify-center gap-3 py-3">
        <RecordingTimer />
        <LevelMeter />
        <RecordingProgress />
      </View>
      <View className="flex-row items-center">
        <View className="flex-1 items-center">
          <Touchable
            aria-label="Discard recording"
            className="items-center gap-2"
            onPress={() => setIsDialogOpen(true)}
          >
            <View className="h-14 w-14 items-center justify-center rounded-full bg-surface">
              <Icon name="trash-outline" />
            </View>
            <Text variant="small" color="onSurfaceVariant">
              Discard
            </Text>
          </Touchable>
        </View>
        <Touchable
          aria-label="Done, stop recording"
          className="items-center gap-2"
          onPress={onStop}
        >
          <View className="h-24 w-24 items-center justify-center rounded-full bg-primary">
            <View className="h-7 w-7 rounded bg-onPrimary" />
          </View>
          <Text variant="small" color="onSurfaceVariant">
            Done
          </Text>
        </Touchable>
        <View className="flex-1" />
      </View>
      {isDialogOpen && (
        <Dialog
          title="Discard this recording?"
          message="What you just said won’t be kept. Anything you typed stays."
          confirmLabel="Discard"
          dismissLabel="Keep recording"
          isDestructive
          onConfirm={onDiscard}
          onDismiss={() => setIsDialogOpen(false)}
        />
      )}
    </View>
  );
}
