import {dreamSchema} from '@moonwake/contracts/dream';
import {idParamsSchema} from '@moonwake/contracts/identifiers';
import {
  feedPageSchema,
  feedQuerySchema,
  postDetailSchema,
  reactionStateSchema,
  visibilityRequestSchema,
} from '@moonwake/contracts/posts';

import type {Dependencies} from '../dependencies';
import {serializeDream} from '../services/dreams/serializeDream';
import {getFeedPage} from '../services/posts/feed';
import {getVisiblePost} from '../services/posts/posts';
import {setReaction} from '../services/posts/reactions';
import {setVisibility} from '../services/posts/setVisibility';
import type {App} from './types';

export function registerPostRoutes(app: App, dependencies: Dependencies): void {
  app.put(
    '/dreams/:id/visibility',
    {
      schema: {
        summary: 'Set who can read an own dream',
        params: idParamsSchema,
        body: visibilityRequestSchema,
        response: {200: dreamSchema},
      },
    },
    async ({user, params, body}) =>
      serializeDream(
        await setVisibility(dependencies, user.id, params.id, body),
      ),
  );

  app.get(
    '/feed',
    {
      schema: {
        summary: 'List one page of posts, newest first',
        querystring: feedQuerySchema,
        response: {200: feedPageSchema},
      },
    },
    ({user, query}) => getFeedPage(dependencies, user.id, query),
  );

  app.get(
    '/posts/:id',
    {
      schema: {
        summary: 'Get a post with its body',
        params: idParamsSchema,
        response: {200: postDetailSchema},
      },
    },
    ({user, params}) =>
      getVisiblePost(dependencies.database, user.id, params.id),
  );

  app.put(
    '/posts/:id/reaction',
    {
      schema: {
        summary: 'React to a post',
        params: idParamsSchema,
        response: {200: reactionStateSchema},
      },
    },
    ({user, params}) => setReaction(dependencies, user.id, params.id, true),
  );

  app.delete(
    '/posts/:id/reaction',
    {
      schema: {
        summary: 'Remove an own reaction',
        params: idParamsSchema,
        response: {200: reactionStateSchema},
      },
    },
    ({user, params}) => setReaction(dependencies, user.id, params.id, false),
  );
}
