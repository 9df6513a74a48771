import type {ReactElement} from 'react';
import {View} from 'react-native';

import Card from '@/components/common/Card';
import Icon, {type IconName} from '@/components/common/Icon';
import Text from '@/components/common/Text';

const TERMS: {icon: IconName; text: string}[] = [
  {
    icon: 'lock-closed-outline',
    text: 'No other dreamer can see this photo. It’s used only when you tap Insert my face.',
  },
  {
    icon: 'people-outline',
    text: 'Images made with it are shown with their dream, if you share that dream.',
  },
  {
    icon: 'trash-outline',
    text: 'Delete it whenever you like, and it’s removed at once.',
  },
];

export default function FacePhotoTerms(): ReactElement {
  return (
    <Card className="gap-3 p-4">
      {TERMS.map(({icon, text}) => (
        <View key={icon} className="flex-row items-center gap-3">
          <Icon name={icon} size={20} color="primary" />
          <Text variant="small" className="flex-1">
            {text}
          </Text>
        </View>
      ))}
    </Card>
  );
}
