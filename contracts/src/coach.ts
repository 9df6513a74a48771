import {z} from 'zod';

import {idSchema} from './identifiers';
import {JOB_STATUSES} from './jobStatus';

export const HISTORY_DAY_COUNT = 90;
export const MIN_HISTORY_DREAM_COUNT = 3;
export const COACH_NOTICE =
  'This analysis is for reflection and is not medical advice.';

export const coachAnalysisSchema = z.object({
  id: z.string(),
  userId: z.string(),
  dreamId: z.string().nullable().describe('Null for a history analysis.'),
  scope: z.enum(['dream', 'history']),
  status: z.enum(JOB_STATUSES),
  error: z.string().nullable(),
  symbols: z.array(z.object({name: z.string(), meaning: z.string()})),
  emotions: z.array(z.string()),
  summary: z.string().describe('Once ready, ends with the medical notice.'),
  createdAt: z.string(),
});

export const coachAnalysisListSchema = z.object({
  items: z.array(coachAnalysisSchema).describe('Newest first.'),
});

export const coachRequestSchema = z.object({id: idSchema.optional()}).nullish();

export type CoachAnalysis = z.infer<typeof coachAnalysisSchema>;
export type AnalysisScope = CoachAnalysis['scope'];
export type AnalysisContent = Pick<
  CoachAnalysis,
  'symbols' | 'emotions' | 'summary'
>;
