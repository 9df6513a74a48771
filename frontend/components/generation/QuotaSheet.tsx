import type {QuotaRefusal} from '@moonwake/contracts/quotas';
import {router} from 'expo-router';
import type {ReactElement} from 'react';

import Button from '@/components/common/Button';
import Sheet from '@/components/common/Sheet';
import Text from '@/components/common/Text';
import {explainQuotaRefusal} from '@/utils/quotaMessages';

type Props = {refusal: QuotaRefusal; onDismiss: () => void};

export default function QuotaSheet({refusal, onDismiss}: Props): ReactElement {
  const {title, message, hasUpgrade} = explainQuotaRefusal(refusal);

  function handleOpenPlans(): void {
    onDismiss();
    router.navigate(
      refusal.quota === 'videos' ? '/plans?tier=ultra' : '/plans',
    );
  }

  return (
    <Sheet title={title} onDismiss={onDismiss}>
      <Text color="onSurfaceVariant" className="mb-1.5">
        {message}
      </Text>
      {hasUpgrade && <Button label="See plans" onPress={handleOpenPlans} />}
      <Button
        label={hasUpgrade ? 'Not now' : 'Got it'}
        variant="outline"
        onPress={onDismiss}
      />
    </Sheet>
  );
}
