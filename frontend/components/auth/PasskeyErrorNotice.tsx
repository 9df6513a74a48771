import type {ReactElement} from 'react';

import Notice from '@/components/common/Notice';
import RequestErrorNotice from '@/components/common/RequestErrorNotice';
import {RequestError} from '@/utils/requestError';

/** `title` and `message` are shown when the phone or the server refused the passkey. */
type Props = {
  error: Error | null;
  title: string;
  message: string;
  onRetry: () => void;
};

export default function PasskeyErrorNotice({
  error,
  title,
  message,
  onRetry,
}: Props): ReactElement | null {
  if (error instanceof RequestError && error.code !== 'passkey_invalid') {
    return <RequestErrorNotice error={error} onRetry={onRetry} />;
  }
  return error && <Notice title={title} message={message} />;
}
