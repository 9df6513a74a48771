import {useState, type ReactElement} from 'react';

import Button from '@/components/common/Button';
import Card from '@/components/common/Card';
import Dialog from '@/components/common/Dialog';
import RequestErrorNotice from '@/components/common/RequestErrorNotice';
import Text from '@/components/common/Text';
import SubscriptionNotice from '@/components/plans/SubscriptionNotice';
import {useEntitlement} from '@/hooks/billing/useEntitlement';
import {useAccountDeletion} from '@/hooks/profile/useAccountDeletion';

export default function DeleteAccountCard(): ReactElement {
  const {data: entitlement} = useEntitlement();
  const deletion = useAccountDeletion();
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  function openDialog(): void {
    setIsDialogOpen(true);
  }

  function dismissDialog(): void {
    // A request that has been sent cannot be cancelled.
    setIsDialogOpen(deletion.isPending);
  }

  return (
    <Card className="gap-3 p-4">
      <Text role="heading" variant="heading">
        Leave Moonwake
      </Text>
      <Text variant="small" color="onSurfaceVariant">
        Deleting your account erases your dreams, recordings, images, videos and
        face photo, from our servers and from this phone.
      </Text>
      {entitlement && <SubscriptionNotice entitlement={entitlement} />}
      <RequestErrorNotice error={deletion.error} onRetry={openDialog} />
      <Button
        label="Delete my account"
        variant="outline"
        icon="trash-outline"
        onPress={openDialog}
      />
      {isDialogOpen && (
        <Dialog
          title="Delete your account?"
          message="Everything in it is erased, including dreams that haven’t synced. This can’t be undone. It doesn’t cancel a subscription: cancel that in your store account."
          confirmLabel="Delete everything"
          dismissLabel="Keep my account"
          isDestructive
          isBusy={deletion.isPending}
          onConfirm={() =>
            deletion.mutate(undefined, {onError: () => setIsDialogOpen(false)})
          }
          onDismiss={dismissDialog}
        />
      )}
    </Card>
  );
}
