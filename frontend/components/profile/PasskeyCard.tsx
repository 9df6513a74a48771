import type {Passkey} from '@moonwake/contracts/passkeys';
import {format} from 'date-fns/format';
import {useState, type ReactElement} from 'react';
import {View} from 'react-native';

import Card from '@/components/common/Card';
import Dialog from '@/components/common/Dialog';
import Icon from '@/components/common/Icon';
import IconButton from '@/components/common/IconButton';
import Text from '@/components/common/Text';
import {usePasskeyRemoval} from '@/hooks/profile/usePasskeys';

const DATE_PATTERN = 'd MMM yyyy';

type Props = {passkey: Passkey};

export default function PasskeyCard({passkey}: Props): ReactElement {
  const removal = usePasskeyRemoval(passkey.id);
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const creationDate = format(passkey.createdAt, DATE_PATTERN);

  function closeDialog(): void {
    setIsDialogOpen(false);
  }

  return (
    <Card className="flex-row items-center gap-3 py-3 pl-4 pr-1.5">
      <Icon name="finger-print" color="primary" />
      <View className="flex-1">
        <Text weight="semibold">Added {creationDate}</Text>
        <Text variant="small" color="onSurfaceVariant">
          {passkey.lastUsedAt
            ? `Last used ${format(passkey.lastUsedAt, DATE_PATTERN)}`
            : 'Not used yet'}
        </Text>
      </View>
      <IconButton
        icon="trash-outline"
        label={`Remove the passkey added ${creationDate}`}
        size={20}
        color="onSurfaceVariant"
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && (
        <Dialog
          title="Remove this passkey?"
          message="It will stop working for Moonwake. You can still sign in with an e-mail code."
          confirmLabel="Remove passkey"
          isDestructive
          isBusy={removal.isPending}
          onConfirm={() => removal.mutate(undefined, {onSettled: closeDialog})}
          onDismiss={closeDialog}
        />
      )}
    </Card>
  );
}
