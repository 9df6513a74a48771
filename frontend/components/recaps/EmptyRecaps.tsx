import {MIN_RECAP_DREAM_COUNT} from '@moonwake/contracts/recap';
import {router} from 'expo-router';
import type {ReactElement} from 'react';

import Button from '@/components/common/Button';
import EmptyState from '@/components/common/EmptyState';
import {useUser} from '@/hooks/useAccount';

export default function EmptyRecaps(): ReactElement {
  return useUser().tier === 'ultra' ? (
    <EmptyState
      title="No recaps yet"
      message={`Log ${MIN_RECAP_DREAM_COUNT} or more dreams this month, and your first film arrives at the start of the next.`}
    />
  ) : (
    <EmptyState
      title="Your month, as one film"
      message="With Ultra, each month’s dreams are joined into one continuous story that only you can see."
    >
      <Button
        label="See plans"
        onPress={() => router.navigate('/plans?tier=ultra')}
      />
    </EmptyState>
  );
}
