import {idParamsSchema} from '@moonwake/contracts/identifiers';
import {
  decisionRequestSchema,
  reportedPostListSchema,
  reportRequestSchema,
} from '@moonwake/contracts/moderation';
import {z} from 'zod';

import type {Dependencies} from '../dependencies';
import {assertModerator} from '../services/moderation/moderatorRole';
import {reportPost} from '../services/moderation/reportPost';
import {
  listReportedPosts,
  resolveReports,
} from '../services/moderation/reviewQueue';
import type {App} from './types';

export function registerModerationRoutes(
  app: App,
  dependencies: Dependencies,
): void {
  app.post(
    '/posts/:id/reports',
    {
      schema: {
        summary: 'Report a post; a repeated report changes nothing',
        params: idParamsSchema,
        body: reportRequestSchema,
        response: {204: z.undefined()},
      },
    },
    async ({user, params, body}, reply) => {
      await reportPost(dependencies, user.id, params.id, body.reason);
      return reply.status(204).send();
    },
  );

  app.get(
    '/moderation/reports',
    {
      onRequest: async ({user}) => assertModerator(user),
      schema: {
        summary: 'List the reported posts that await a decision',
        response: {200: reportedPostListSchema},
      },
    },
    async ({user}) => ({items: await listReportedPosts(dependencies, user.id)}),
  );

  app.put(
    '/moderation/posts/:id',
    {
      onRequest: async ({user}) => assertModerator(user),
      schema: {
        summary: 'Hide a reported post or dismiss its reports',
        params: idParamsSchema,
        body: decisionRequestSchema,
        response: {204: z.undefined()},
      },
    },
    async ({user, params, body}, reply) => {
      await resolveReports(dependencies, user.id, params.id, body.decision);
      return reply.status(204).send();
    },
  );
}
