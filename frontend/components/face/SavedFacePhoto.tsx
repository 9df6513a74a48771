import {useState, type ReactElement} from 'react';
import {View} from 'react-native';

import Dialog from '@/components/common/Dialog';
import Text from '@/components/common/Text';
import TextLink from '@/components/common/TextLink';
import {formatIsoDate, formatLongDate} from '@/utils/dates';

type Props = {consentTime: string; onDelete: () => void};

export default function SavedFacePhoto({
  consentTime,
  onDelete,
}: Props): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);

  function handleConfirm(): void {
    setIsConfirming(false);
    onDelete();
  }

  return (
    <View className="items-center">
      <Text variant="small" color="onSurfaceVariant" className="text-center">
        You agreed on {formatLongDate(formatIsoDate(new Date(consentTime)))}.
        {'\n'}A new photo replaces this one.
      </Text>
      <TextLink
        label="Delete photo"
        color="error"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <Dialog
          title="Delete your face photo?"
          message="It’s removed at once and your consent is withdrawn. Images already made with it stay until you delete them."
          confirmLabel="Yes, delete it"
          isDestructive
          onConfirm={handleConfirm}
          onDismiss={() => setIsConfirming(false)}
        />
      )}
    </View>
  );
}
