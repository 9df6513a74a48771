import {z} from 'zod';

export const HTTP_STATUS_BY_ERROR_CODE = {
  validation_failed: 400,
  code_invalid: 400,
  passkey_invalid: 400,
  receipt_invalid: 400,
  unauthenticated: 401,
  quota_exceeded: 402,
  tier_required: 402,
  forbidden: 403,
  not_found: 404,
  revision_conflict: 409,
  face_photo_required: 409,
  insufficient_dream_count: 409,
  purchase_in_use: 409,
  dream_deleted: 410,
  payload_too_large: 413,
  unsupported_media_type: 415,
  range_not_satisfiable: 416,
  safety_refused: 422,
  rate_limited: 429,
  too_many_jobs: 429,
  internal_error: 500,
  capability_unavailable: 503,
} as const;

export type ErrorCode = keyof typeof HTTP_STATUS_BY_ERROR_CODE;

export const errorResponseSchema = z.object({
  error: z.object({
    code: z.enum(Object.keys(HTTP_STATUS_BY_ERROR_CODE) as ErrorCode[]),
    message: z.string(),
    details: z.record(z.string(), z.unknown()).optional(),
  }),
});

export type ErrorResponse = z.infer<typeof errorResponseSchema>;
