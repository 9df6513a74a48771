import {publicUserListSchema} from '@moonwake/contracts/friends';
import {idSchema} from '@moonwake/contracts/identifiers';
import {z} from 'zod';

import type {Dependencies} from '../dependencies';
import {
  blockUser,
  listBlockedUsers,
  unblockUser,
} from '../services/friends/blocks';
import type {App} from './types';

const userParamsSchema = z.object({userId: idSchema});

export function registerBlockRoutes(
  app: App,
  dependencies: Dependencies,
): void {
  app.get(
    '/blocks',
    {
      schema: {
        summary: 'List the users whom the caller has blocked',
        response: {200: publicUserListSchema},
      },
    },
    async ({user}) => ({items: await listBlockedUsers(dependencies, user.id)}),
  );

  app.put(
    '/blocks/:userId',
    {
      schema: {
        summary: 'Block a user and end any friendship with them',
        params: userParamsSchema,
        response: {204: z.undefined()},
      },
    },
    async ({user, params}, reply) => {
      await blockUser(dependencies, user.id, params.userId);
      return reply.status(204).send();
    },
  );

  app.delete(
    '/blocks/:userId',
    {
      schema: {
        summary: 'Unblock a user',
        params: userParamsSchema,
        response: {204: z.undefined()},
      },
    },
    async ({user, params}, reply) => {
      await unblockUser(dependencies, user.id, params.userId);
      return reply.status(204).send();
    },
  );
}
