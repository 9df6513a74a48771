import type {ReactElement} from 'react';

import {getErrorMessage} from '@/utils/errorMessages';
import {hasErrorCode} from '@/utils/requestError';

import Notice from './Notice';

type Props = {error: Error | null; onRetry: () => void};

export default function RequestErrorNotice({
  error,
  onRetry,
}: Props): ReactElement | null {
  if (!error) {
    return null;
  }
  const actions = [{label: 'Try again', onPress: onRetry}];
  return hasErrorCode(error, 'unreachable') ? (
    <Notice
      title="Can’t reach Moonwake"
      message="Check your connection and try again."
      actions={actions}
    />
  ) : (
    <Notice
      title="That didn’t work"
      message={getErrorMessage(error)}
      actions={actions}
    />
  );
}
