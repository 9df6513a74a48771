import {z} from 'zod';

import {idSchema} from './identifiers';
import {MAX_DISPLAY_NAME_LENGTH} from './limits';
import {collapseWhitespace, createTextSchema} from './text';
import {userSchema} from './user';

export const FRIENDSHIP_STATUSES = ['pending', 'accepted'] as const;

/** Everything that another user learns about an account. */
const publicUserSchema = userSchema.pick({
  id: true,
  displayName: true,
  country: true,
});

export const publicUserListSchema = z.object({
  items: z.array(publicUserSchema),
});

export const userSearchQuerySchema = z.object({
  query: createTextSchema(1, MAX_DISPLAY_NAME_LENGTH, collapseWhitespace),
});

export const friendshipRequestSchema = z.object({addresseeId: idSchema});

export const friendshipSchema = z.object({
  id: z.string(),
  requesterId: z.string(),
  addresseeId: z.string(),
  status: z.enum(FRIENDSHIP_STATUSES),
  createdAt: z.string(),
  otherUser: publicUserSchema,
});

export const friendshipListSchema = z.object({
  items: z.array(friendshipSchema),
});

export type PublicUser = z.infer<typeof publicUserSchema>;
export type Friendship = z.infer<typeof friendshipSchema>;
