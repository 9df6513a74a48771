import type {ReactElement} from 'react';
import {View} from 'react-native';
import {ActivityIndicator} from 'react-native-paper';

import Card from '@/components/common/Card';
import Icon, {type IconName} from '@/components/common/Icon';
import Text from '@/components/common/Text';
import Touchable from '@/components/common/Touchable';
import type {
  DreamAction,
  DreamActions,
} from '@/hooks/generation/useDreamActions';

const TILES: {action: DreamAction; label: string; icon: IconName}[] = [
  {action: 'video', label: 'Generate video', icon: 'videocam-outline'},
  {action: 'face_image', label: 'Insert my face', icon: 'happy-outline'},
  {action: 'coach', label: 'Ask coach', icon: 'chatbubble-ellipses-outline'},
];

type Props = {actions: DreamActions};

export default function ActionTiles({
  actions: {busyAction, startAction},
}: Props): ReactElement {
  return (
    <View className="flex-row gap-2">
      {TILES.map(({action, label, icon}) => (
        <Touchable
          key={action}
          aria-label={label}
          aria-busy={action === busyAction}
          className="flex-1"
          onPress={() => startAction(action)}
        >
          <Card className="grow items-center gap-1 px-1 py-2.5">
            <View className="h-6 justify-center">
              {action === busyAction ? (
                <ActivityIndicator aria-hidden size={20} />
              ) : (
                <Icon name={icon} size={22} color="primary" />
              )}
            </View>
            <Text
              variant="caption"
              weight="semibold"
              maxFontSizeMultiplier={1.4}
              className="text-center"
            >
              {label}
            </Text>
          </Card>
        </Touchable>
      ))}
    </View>
  );
}
