import {hasErrorCode, RequestError} from '@/utils/requestError';

import type {Rejection} from '../record/types';

/** Returns null unless `error` is a refusal that a retry would repeat. */
export function getRejection(error: unknown): Rejection | null {
  if (
    !(error instanceof RequestError) ||
    hasErrorCode(
      error,
      'unreachable',
      'unauthenticated',
      'rate_limited',
      'internal_error',
      'capability_unavailable',
    )
  ) {
    return null;
  }
  const field = error.details?.field;
  return {code: error.code, field: typeof field === 'string' ? field : null};
}
