import {z} from 'zod';

import type {MediaItem} from './media';
import type {Tier} from './user';

const QUOTA_NAMES = ['images', 'videos', 'coach', 'faces'] as const;

export type QuotaName = (typeof QUOTA_NAMES)[number];

/** Monthly limits. Null is unlimited. A face insertion also counts as an image. */
export const QUOTA_LIMITS: Record<Tier, Record<QuotaName, number | null>> = {
  free: {images: 20, videos: 0, coach: 3, faces: 0},
  premium: {images: 100, videos: 0, coach: null, faces: null},
  ultra: {images: null, videos: 2, coach: null, faces: null},
};

export const QUOTA_NAMES_BY_MEDIA_KIND: Record<MediaItem['kind'], QuotaName[]> =
  {
    image: ['images'],
    face_image: ['faces', 'images'],
    video: ['videos'],
    recap: [],
  };

/** The `details` of both 402 errors. For `tier_required`, `limit` is 0. */
export const quotaRefusalSchema = z.object({
  quota: z.enum(QUOTA_NAMES),
  limit: z.number(),
  usedCount: z.number(),
  resetsAt: z.string(),
});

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
export type QuotaRefusal = z.infer<typeof quotaRefusalSchema>;

/** Describes the first of `quotaNames` that is exhausted or not in the tier. */
export function findQuotaRefusal(
  usage: Usage,
  quotaNames: QuotaName[],
): QuotaRefusal | null {
  for (const quota of quotaNames) {
    const {usedCount, limit} = usage[quota];
    if (limit !== null && usedCount >= limit) {
      return {quota, limit, usedCount, resetsAt: usage.resetsAt};
    }
  }
  return null;
}
