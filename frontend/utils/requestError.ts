import type {ErrorCode} from '@moonwake/contracts/errors';

/** `unreachable` means no response, or one that is not from the Moonwake API. */
export type RequestErrorCode = ErrorCode | 'unreachable';

export class RequestError extends Error {
  readonly code: RequestErrorCode;
  readonly details?: Record<string, unknown>;

  constructor(
    code: RequestErrorCode,
    message: string,
    details?: Record<string, unknown>,
  ) {
    super(message);
    this.code = code;
    this.details = details;
  }
}

export function hasErrorCode(
  error: unknown,
  ...codes: RequestErrorCode[]
): boolean {
  return error instanceof RequestError && codes.includes(error.code);
}

export function getRetryAfterMs(error: unknown): number {
  const seconds =
    error instanceof RequestError && error.details?.retryAfterSeconds;
  return typeof seconds === 'number' ? seconds * 1000 : 0;
}
