import {
  HTTP_STATUS_BY_ERROR_CODE,
  type ErrorResponse,
} from '@moonwake/contracts/errors';
import {MAX_JSON_BODY_BYTES} from '@moonwake/contracts/limits';
import type {FastifyError, FastifyReply, FastifyRequest} from 'fastify';

import {ApiError, createValidationError} from '../apiError';

function convertToApiError(error: FastifyError | ApiError): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  const [issue] = error.validation ?? [];
  if (issue) {
    const field = issue.instancePath.slice(1).replaceAll('/', '.');
    return createValidationError(
      field || 'request',
      issue.message ?? 'is invalid',
    );
  }
  if (error.code === 'FST_ERR_CTP_BODY_TOO_LARGE') {
    return new ApiError(
      'payload_too_large',
      `Body exceeds MAX_JSON_BODY_BYTES=${MAX_JSON_BODY_BYTES}`,
    );
  }
  if (error.statusCode === 415) {
    return new ApiError('unsupported_media_type', error.message);
  }
  if (error.statusCode && error.statusCode < 500) {
    return createValidationError('request', error.message);
  }
  return new ApiError('internal_error', 'Internal server error');
}

export function handleError(
  error: FastifyError | ApiError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const {code, message, details} = convertToApiError(error);
  if (code === 'internal_error') {
    request.log.error({err: error}, 'Request failed');
  }
  if (code === 'rate_limited') {
    reply.header('Retry-After', details?.retryAfterSeconds);
  }
  const body: ErrorResponse = {error: {code, message, details}};
  reply
    .status(HTTP_STATUS_BY_ERROR_CODE[code])
    .type('application/json')
    .send(body);
}

export function handleUnknownRoute(request: FastifyRequest): never {
  throw new ApiError(
    'not_found',
    `No ${request.method} route matches the path`,
  );
}
