import {z} from 'zod';

import type {Tier} from './user';

export type QuotaName = 'images' | 'videos' | 'coach' | 'faces';

/** Monthly limits. Null is unlimited. A face insertion also counts as an image. */
export const QUOTA_LIMITS: Record<Tier, Record<QuotaName, number | null>> = {
  free: {images: 20, videos: 0, coach: 3, faces: 0},
  premium: {images: 100, videos: 0, coach: null, faces: null},
  ultra: {images: null, videos: 2, coach: null, faces: null},
};

const quotaUsageSchema = z.object({
  usedCount: z.number(),
  limit: z.number().nullable(),
});

export const usageSchema = z.object({
  images: quotaUsageSchema,
  videos: quotaUsageSchema,
  coach: quotaUsageSchema,
  faces: quotaUsageSchema,
  resetsAt: z.string(),
});

export type Usage = z.infer<typeof usageSchema>;
