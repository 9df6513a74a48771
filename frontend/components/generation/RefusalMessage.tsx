import type {ReactElement} from 'react';

import Notice from '@/components/common/Notice';
import type {RefusalState} from '@/hooks/generation/useRefusal';

import QuotaSheet from './QuotaSheet';

type Props = {state: RefusalState};

export default function RefusalMessage({
  state: {refusal, setRefusal},
}: Props): ReactElement | null {
  const handleDismiss = (): void => setRefusal(null);
  if (!refusal) {
    return null;
  }
  return 'quota' in refusal ? (
    <QuotaSheet refusal={refusal} onDismiss={handleDismiss} />
  ) : (
    <Notice
      {...refusal}
      actions={[{label: 'Dismiss', onPress: handleDismiss}]}
    />
  );
}
