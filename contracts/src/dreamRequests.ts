import {z} from 'zod';

import {INPUT_MODES} from './dream';
import {idSchema, storageKeySchema} from './identifiers';
import {
  MAX_ACCEPTED_RECORDING_MS,
  MAX_BODY_LENGTH,
  MAX_RATING,
  MAX_RECORDING_COUNT,
  MAX_TAG_COUNT,
  MAX_TAG_LENGTH,
  MAX_TITLE_LENGTH,
  MIN_BODY_LENGTH,
  MIN_RATING,
} from './limits';
import {normalizeTag, normalizeTags} from './tags';
import {createTextSchema} from './text';

export const MIN_DREAM_DATE = '1900-01-01';

const ratingSchema = z.int().min(MIN_RATING).max(MAX_RATING).nullable();

const recordingSchema = z.object({
  audioKey: storageKeySchema,
  durationMs: z.int().min(0).max(MAX_ACCEPTED_RECORDING_MS),
});

const editableFieldsSchema = z.object({
  title: createTextSchema(0, MAX_TITLE_LENGTH)
    .nullable()
    .overwrite(title => (title === '' ? null : title)),
  body: createTextSchema(MIN_BODY_LENGTH, MAX_BODY_LENGTH),
  dreamDate: z.iso
    .date()
    .refine(
      date => date >= MIN_DREAM_DATE,
      `must not be before ${MIN_DREAM_DATE}`,
    ),
  mood: ratingSchema,
  sleepQuality: ratingSchema,
  vividness: ratingSchema,
  intensity: ratingSchema,
  tags: z
    .array(createTextSchema(0, MAX_TAG_LENGTH, normalizeTag))
    .overwrite(normalizeTags)
    .max(MAX_TAG_COUNT),
  recordings: z
    .array(recordingSchema)
    .max(MAX_RECORDING_COUNT)
    .refine(
      recordings =>
        new Set(recordings.map(({audioKey}) => audioKey)).size ===
        recordings.length,
      'must not repeat an audioKey',
    ),
});

export const createDreamRequestSchema = editableFieldsSchema
  .partial()
  .required({body: true, dreamDate: true})
  .extend({
    id: idSchema,
    inputMode: z.enum(INPUT_MODES),
    createdAt: z.iso
      .datetime({offset: true})
      .refine(time => Date.parse(time) >= 0, 'must not be before 1970')
      .optional(),
  });

export const updateDreamRequestSchema = editableFieldsSchema
  .partial()
  .extend({baseRevision: z.int32().min(0)});

export const deleteDreamQuerySchema = z.object({
  baseRevision: z.coerce.number().int().min(0).optional(),
});

export const dreamChangesQuerySchema = z.object({
  cursor: z
    .string()
    .regex(/^\d{0,15}$/, 'must be a cursor returned by this route')
    .optional(),
  limit: z.coerce.number().int().min(1).max(500).default(200),
});

export type CreateDreamRequest = z.infer<typeof createDreamRequestSchema>;
export type UpdateDreamRequest = z.infer<typeof updateDreamRequestSchema>;
export type DreamChangesQuery = z.infer<typeof dreamChangesQuerySchema>;
