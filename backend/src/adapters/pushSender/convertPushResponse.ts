import type {PushResult} from './types';

/** Throws for a temporary failure. `errorCode` is the one in the response body. */
export function convertPushResponse(
  status: number,
  errorCode: string | undefined,
): PushResult {
  if (status === 200) {
    return {status: 'sent'};
  }
  const reason = `status=${status} errorCode=${errorCode}`;
  if (status === 429 || status >= 500) {
    throw new Error(`Push request failed: ${reason}`);
  }
  return {status: 'refused', reason};
}
