import {
  friendshipListSchema,
  friendshipRequestSchema,
  friendshipSchema,
  publicUserListSchema,
  userSearchQuerySchema,
} from '@moonwake/contracts/friends';
import {idParamsSchema} from '@moonwake/contracts/identifiers';
import {z} from 'zod';

import type {Dependencies} from '../dependencies';
import {
  acceptFriendship,
  deleteFriendship,
  listFriendships,
  requestFriendship,
} from '../services/friends/friendships';
import {searchUsers} from '../services/friends/publicUsers';
import {consumeRateLimit} from '../services/rateLimits/rateLimits';
import type {App} from './types';

export function registerFriendRoutes(
  app: App,
  dependencies: Dependencies,
): void {
  app.get(
    '/users',
    {
      schema: {
        summary: 'Search users by display name',
        querystring: userSearchQuerySchema,
        response: {200: publicUserListSchema},
      },
    },
    async ({user, query}) => ({
      items: await searchUsers(dependencies, user.id, query.query),
    }),
  );

  app.get(
    '/friendships',
    {
      schema: {
        summary: 'List friends and pending requests in both directions',
        response: {200: friendshipListSchema},
      },
    },
    async ({user}) => ({items: await listFriendships(dependencies, user.id)}),
  );

  app.post(
    '/friendships',
    {
      schema: {
        summary: 'Send a friend request; a crossing request is accepted',
        body: friendshipRequestSchema,
        response: {200: friendshipSchema, 201: friendshipSchema},
      },
    },
    async ({user, body}, reply) => {
      await consumeRateLimit(
        dependencies,
        'RATE_LIMIT_FRIEND_REQUESTS_PER_USER',
        user.id,
      );
      const {friendship, isCreated} = await requestFriendship(
        dependencies,
        user.id,
        body.addresseeId,
      );
      return reply.status(isCreated ? 201 : 200).send(friendship);
    },
  );

  app.post(
    '/friendships/:id/accept',
    {
      schema: {
        summary: 'Accept a received friend request',
        params: idParamsSchema,
        response: {200: friendshipSchema},
      },
    },
    ({user, params}) =>
      acceptFriendship(dependencies.database, user.id, params.id),
  );

  app.delete(
    '/friendships/:id',
    {
      schema: {
        summary: 'Decline or cancel a request, or remove a friend',
        params: idParamsSchema,
        response: {204: z.undefined()},
      },
    },
    async ({user, params}, reply) => {
      await deleteFriendship(dependencies, user.id, params.id);
      return reply.status(204).send();
    },
  );
}
