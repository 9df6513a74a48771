import type {JobStatus} from '@moonwake/contracts/jobStatus';
import {useEffect, useState, type ReactElement} from 'react';
import {View} from 'react-native';
import {ActivityIndicator} from 'react-native-paper';

import Icon from '@/components/common/Icon';
import Text from '@/components/common/Text';
import {useIsOffline} from '@/hooks/useAccount';

const MESSAGE_DURATION_MS = 6000;

/** While the job runs, `messages` are shown in order and the last one stays. */
type Props = {status: JobStatus; messages: string[]};

export default function JobProgress({status, messages}: Props): ReactElement {
  const isOffline = useIsOffline();
  const [messageIndex, setMessageIndex] = useState(0);
  const hasNextMessage =
    status === 'running' && messageIndex < messages.length - 1;
  const message =
    status === 'queued' ? 'Waiting for its turn…' : messages[messageIndex];

  useEffect(() => {
    if (hasNextMessage) {
      const timer = setTimeout(
        () => setMessageIndex(messageIndex + 1),
        MESSAGE_DURATION_MS,
      );
      return () => clearTimeout(timer);
    }
  }, [hasNextMessage, messageIndex]);

  return (
    <View
      accessible
      aria-live="polite"
      className="grow items-center justify-center gap-1 p-4"
    >
      {isOffline ? (
        <Icon name="cloud-offline-outline" size={28} color="primary" />
      ) : (
        <ActivityIndicator aria-hidden size={28} />
      )}
      <Text weight="semibold" className="mt-2 text-center">
        {isOffline ? 'You’re offline' : message}
      </Text>
      <Text variant="small" color="onSurfaceVariant" className="text-center">
        {isOffline
          ? 'The result will appear when you’re back.'
          : 'You can leave this screen. We’ll keep going.'}
      </Text>
    </View>
  );
}
