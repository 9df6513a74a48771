import {z} from 'zod';

import {idSchema} from './identifiers';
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

export const mediaRequestSchema = z.object({
  id: idSchema.optional().describe('A repeated id is not charged again.'),
  kind: z.enum(MEDIA_KINDS).exclude(['recap']),
  style: z.enum(IMAGE_STYLES).nullish(),
  sourceMediaId: idSchema
    .optional()
    .describe("For a face image: one of the dream's ready images."),
});

export type MediaRequest = z.infer<typeof mediaRequestSchema>;
export type MediaItem = z.infer<typeof mediaItemSchema>;
export type ImageStyle = (typeof IMAGE_STYLES)[number];

/** True if a face can be inserted into `item`. */
export function isFaceSource(item: MediaItem): boolean {
  return item.kind === 'image' && item.status === 'ready';
}
