import {z} from 'zod';

import {mediaItemSchema} from './media';

/** Ordered from the narrowest audience to the widest. */
export const VISIBILITIES = ['private', 'friends', 'public'] as const;
export const INPUT_MODES = ['text', 'voice'] as const;
export const RATING_NAMES = [
  'mood',
  'sleepQuality',
  'vividness',
  'intensity',
] as const;

export const dreamSchema = z.object({
  id: z.string(),
  userId: z.string(),
  title: z.string().nullable(),
  body: z.string(),
  dreamDate: z.string(),
  mood: z.number().nullable(),
  sleepQuality: z.number().nullable(),
  vividness: z.number().nullable(),
  intensity: z.number().nullable(),
  tags: z.array(z.string()),
  themes: z.array(z.string()),
  visibility: z.enum(VISIBILITIES),
  inputMode: z.enum(INPUT_MODES),
  recordings: z.array(z.object({audioKey: z.string(), durationMs: z.number()})),
  media: z.array(mediaItemSchema).describe('Newest first.'),
  hidden: z.boolean(),
  revision: z.number().describe('Counts the edits made by the owner.'),
  changeSequence: z
    .number()
    .describe('Increases with every change, including those made by jobs.'),
  createdAt: z.string(),
  updatedAt: z.string(),
});

export const dreamChangesSchema = z.object({
  items: z.array(dreamSchema),
  deletedIds: z.array(z.string()),
  cursor: z.string(),
  hasMore: z.boolean(),
});

export const revisionConflictDetailsSchema = z.object({dream: dreamSchema});

export const missingAudioDetailsSchema = z.object({
  audioKeys: z.array(z.string()),
});

export type Dream = z.infer<typeof dreamSchema>;
export type DreamChanges = z.infer<typeof dreamChangesSchema>;
export type DreamRecording = Dream['recordings'][number];
export type Visibility = Dream['visibility'];
export type RatingName = (typeof RATING_NAMES)[number];
