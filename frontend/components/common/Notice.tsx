import type {ReactElement} from 'react';
import {View} from 'react-native';

import {useAnnouncement} from '@/hooks/useAnnouncement';

import Text from './Text';
import TextLink from './TextLink';

const TONES = {
  warning: {
    containerClassName: 'bg-warningContainer',
    barClassName: 'bg-warning',
    actionColor: 'warning',
  },
  info: {
    containerClassName: 'bg-surfaceVariant',
    barClassName: 'bg-primary',
    actionColor: 'primary',
  },
} as const;

export type NoticeAction = {label: string; onPress: () => void};

type Props = {
  title: string;
  message?: string;
  tone?: keyof typeof TONES;
  actions?: NoticeAction[];
};

export default function Notice({
  title,
  message,
  tone = 'warning',
  actions = [],
}: Props): ReactElement {
  const {containerClassName, barClassName, actionColor} = TONES[tone];
  useAnnouncement(tone === 'warning' ? title : null);
  return (
    <View
      role="alert"

      className={`flex-row gap-3 rounded-card px-4 py-3.5 ${containerClassName}`}
    >
      <View className={`w-[3px] rounded-full ${barClassName}`} />
      <View className="flex-1">
        <Text weight="semibold">{title}</Text>
        {message !== undefined && <Text variant="small">{message}</Text>}
        {actions.length > 0 && (
          <View className="-mb-3 -mt-1 flex-row flex-wrap gap-x-5">
            {actions.map(action => (
              <TextLink key={action.label} {...action} color={actionColor} />
            ))}
          </View>
        )}
      </View>
    </View>
  );
}
