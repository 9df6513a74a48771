import {formatCount} from './formatCount';
import {
  getRetryAfterMs,
  RequestError,
  type RequestErrorCode,
} from './requestError';

export const STORAGE_ERROR_MESSAGE =
  'Couldn’t save to this phone. Free up some space and try again.';

const DEFAULT_MESSAGE = 'Something went wrong. Please try again.';

const MESSAGES_BY_CODE: Partial<Record<RequestErrorCode, string>> = {
  unreachable: 'Needs a connection',
  code_invalid: 'Code invalid or expired',
  capability_unavailable:
    'This isn’t available right now. Please try again later.',
};

/** Maps any error to text for the user. The server's own message is never shown. */
export function getErrorMessage(error: unknown): string {
  if (!(error instanceof RequestError)) {
    return DEFAULT_MESSAGE;
  }
  if (error.code === 'rate_limited') {
    const minuteCount = Math.max(1, Math.ceil(getRetryAfterMs(error) / 60_000));
    return `Too many attempts. Try again in ${formatCount(minuteCount, 'minute')}.`;
  }
  return MESSAGES_BY_CODE[error.code] ?? DEFAULT_MESSAGE;
}
