import type {ErrorCode} from '@moonwake/contracts/errors';

/** An expected refusal. The error handler sends it to the client as it is. */
export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly details?: Record<string, unknown>,
  ) {
    super(message);
  }
}

export function createValidationError(field: string, reason: string): ApiError {
  return new ApiError('validation_failed', `${field}: ${reason}`, {field});
}

export function requireCapability<Adapter>(
  adapter: Adapter | null,
  name: string,
): Adapter {
  if (adapter === null) {
    throw new ApiError(
      'capability_unavailable',
      `Capability ${name} is not configured`,
    );
  }
  return adapter;
}
