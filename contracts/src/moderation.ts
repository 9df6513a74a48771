import {z} from 'zod';

import {postDetailSchema} from './posts';
import {createTextSchema} from './text';

const MAX_REASON_LENGTH = 500;

export const reportRequestSchema = z.object({
  reason: createTextSchema(1, MAX_REASON_LENGTH),
});

export const decisionRequestSchema = z.object({
  decision: z.enum(['upheld', 'dismissed']),
});

const reportedPostSchema = postDetailSchema.extend({
  hidden: z.boolean(),
  reasons: z.array(z.string()).describe('One per open report, oldest first.'),
});

export const reportedPostListSchema = z.object({
  items: z.array(reportedPostSchema),
});

export type ReportedPost = z.infer<typeof reportedPostSchema>;
export type ModerationDecision = z.infer<
  typeof decisionRequestSchema
>['decision'];
