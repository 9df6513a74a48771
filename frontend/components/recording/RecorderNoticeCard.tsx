import type {ReactElement} from 'react';

import Notice from '@/components/common/Notice';
import {useRuntime} from '@/hooks/useRuntime';
import type {RecorderNotice} from '@/store/recorderStore';

const NOTICE_TEXTS: Record<
  RecorderNotice,
  {title: string; message: string; actionLabel: string}
> = {
  permission_denied: {
    title: 'Moonwake can’t use your microphone',
    message:
      'You can still type your dream. To record, allow the microphone in Settings.',
    actionLabel: 'Open Settings',
  },
  failed: {
    title: 'Nothing was recorded',
    message:
      'Another app may be using the microphone, or this phone may be out of space.',
    actionLabel: 'Try again',
  },
  interrupted: {
    title: 'The recording was interrupted',
    message: 'Everything you said until then is kept.',
    actionLabel: 'Continue recording',
  },
  cap_reached: {
    title: 'That’s five minutes',
    message: 'The recording is kept. If there’s more to tell, start another.',
    actionLabel: 'Record more',
  },
};

type Props = {notice: RecorderNotice; onRecord: () => void};

export default function RecorderNoticeCard({
  notice,
  onRecord,
}: Props): ReactElement {
  const {openSettings} = useRuntime().adapters;
  const {title, message, actionLabel} = NOTICE_TEXTS[notice];
  const onPress =
    notice === 'permission_denied' ? () => void openSettings() : onRecord;
  return (
    <Notice
      title={title}
      message={message}
      actions={[{label: actionLabel, onPress}]}
    />
  );
}
