import type {ReactElement} from 'react';

import Notice from '@/components/common/Notice';
import {usePushPermission} from '@/hooks/push/usePushPermission';

/** `message` says what the user would be notified of. */
type Props = {message: string};

/** Offers the system's permission dialog, and renders nothing once that is answered. */
export default function PushPermissionPrompt({
  message,
}: Props): ReactElement | null {
  const {permission, requestPermission} = usePushPermission();
  if (permission !== 'undetermined') {
    return null;
  }
  return (
    <Notice
      tone="info"
      title="Want a heads-up?"
      message={message}
      actions={[{label: 'Turn on notifications', onPress: requestPermission}]}
    />
  );
}
