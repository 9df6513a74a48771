import {z} from 'zod';

import {COUNTRY_NAMES} from './countries';
import {MAX_DISPLAY_NAME_LENGTH, MIN_DISPLAY_NAME_LENGTH} from './limits';
import {collapseWhitespace, createTextSchema} from './text';

export const TIERS = ['free', 'premium', 'ultra'] as const;

export const userSchema = z.object({
  id: z.string(),
  email: z.string(),
  displayName: z.string().nullable(),
  country: z.string().nullable(),
  tier: z.enum(TIERS),
  tierExpiresAt: z.string().nullable(),
  facePhotoKey: z.string().nullable(),
  faceConsentAt: z.string().nullable(),
  isModerator: z.boolean(),
  termsAcceptedAt: z.string(),
  createdAt: z.string(),
});

export const displayNameSchema = createTextSchema(
  MIN_DISPLAY_NAME_LENGTH,
  MAX_DISPLAY_NAME_LENGTH,
  collapseWhitespace,
);

export const updateUserRequestSchema = z.object({
  displayName: displayNameSchema.optional(),
  country: z
    .string()
    .trim()
    .toUpperCase()
    .refine(
      code => COUNTRY_NAMES.has(code),
      'must be an ISO 3166-1 alpha-2 code',
    )
    .optional(),
});

export type Tier = (typeof TIERS)[number];
export type User = z.infer<typeof userSchema>;
export type UpdateUserRequest = z.infer<typeof updateUserRequestSchema>;
