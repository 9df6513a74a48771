import {z} from 'zod';

import {storageKeySchema} from './identifiers';
import {JOB_STATUSES} from './jobStatus';

export const TRANSCRIPTION_ERROR_CODES = [
  'audio_too_long',
  'audio_unreadable',
  'transcription_failed',
] as const;

export const transcriptionRequestSchema = z.object({
  audioKey: storageKeySchema,
  language: z
    .string()
    .trim()
    .toLowerCase()
    .regex(/^[a-z]{2,3}([-_][a-z0-9]{1,8}){0,4}$/, 'must be a language tag')
    .nullish()
    .describe('A language tag such as `de` or `en-US`. Omit it for detection.'),
});

export const transcriptionSchema = z.object({
  status: z.enum(JOB_STATUSES),
  text: z.string().nullable(),
  error: z.enum(TRANSCRIPTION_ERROR_CODES).nullable(),
});

export type TranscriptionErrorCode = (typeof TRANSCRIPTION_ERROR_CODES)[number];
export type TranscriptionRequest = z.infer<typeof transcriptionRequestSchema>;
export type Transcription = z.infer<typeof transcriptionSchema>;
