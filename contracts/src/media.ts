import {z} from 'zod';

import {JOB_STATUSES} from './jobStatus';

export const MEDIA_KINDS = ['image', 'video', 'face_image', 'recap'] as const;
export const IMAGE_STYLES = ['fairytale', 'photoreal'] as const;

export const mediaItemSchema = z.object({
  id: z.string(),
  dreamId: z.string().nullable().describe('Null for a recap.'),
  kind: z.enum(MEDIA_KINDS),
  style: z.enum(IMAGE_STYLES).nullable(),
  status: z.enum(JOB_STATUSES),
  storageKey: z.string().nullable(),
  jobId: z.string().nullable(),
  error: z.string().nullable(),
  createdAt: z.string(),
});

export type MediaItem = z.infer<typeof mediaItemSchema>;
export type ImageStyle = (typeof IMAGE_STYLES)[number];
