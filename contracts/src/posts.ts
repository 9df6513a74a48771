import {z} from 'zod';

import {VISIBILITIES} from './dream';
import {mediaItemSchema} from './media';

const FEED_SCOPES = ['world', 'friends'] as const;
export const FEED_PAGE_SIZE = 20;
export const MAX_EXCERPT_LENGTH = 200;

export const visibilityRequestSchema = z.object({
  visibility: z.enum(VISIBILITIES),
  baseRevision: z
    .int32()
    .min(0)
    .optional()
    .describe('Checked only when the request widens the audience.'),
});

export const reactionStateSchema = z.object({
  reactionCount: z.number(),
  hasReacted: z.boolean(),
});

/** Everything that another user learns about a dream, except its `body`. */
const postSchema = reactionStateSchema.extend({
  id: z.string(),
  title: z.string().nullable(),
  excerpt: z.string(),
  themes: z.array(z.string()),
  media: z.array(mediaItemSchema).describe('Ready items, newest first.'),
  author: z.object({id: z.string(), displayName: z.string().nullable()}),
  publishedAt: z.string(),
});

export const postDetailSchema = postSchema.extend({body: z.string()});

export const feedQuerySchema = z.object({
  scope: z.enum(FEED_SCOPES).default('world'),
  cursor: z
    .string()
    .regex(
      /^(\d{1,13}_[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12})?$/,
      'must be a cursor returned by this route',
    )
    .optional(),
});

export const feedPageSchema = z.object({
  items: z.array(postSchema),
  nextCursor: z.string().nullable(),
});

export type FeedScope = (typeof FEED_SCOPES)[number];
export type FeedQuery = z.infer<typeof feedQuerySchema>;
export type FeedPage = z.infer<typeof feedPageSchema>;
export type Post = z.infer<typeof postSchema>;
export type PostDetail = z.infer<typeof postDetailSchema>;
export type ReactionState = z.infer<typeof reactionStateSchema>;
export type VisibilityRequest = z.infer<typeof visibilityRequestSchema>;
