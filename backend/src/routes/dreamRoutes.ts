import {dreamChangesSchema, dreamSchema} from '@moonwake/contracts/dream';
import {
  createDreamRequestSchema,
  deleteDreamQuerySchema,
  dreamChangesQuerySchema,
  updateDreamRequestSchema,
} from '@moonwake/contracts/dreamRequests';
import {idParamsSchema} from '@moonwake/contracts/identifiers';
import {z} from 'zod';

import type {Dependencies} from '../dependencies';
import {createDream} from '../services/dreams/createDream';
import {deleteDream} from '../services/dreams/deleteDream';
import {listDreamChanges} from '../services/dreams/dreamChanges';
import {getOwnDream} from '../services/dreams/dreamLookup';
import {serializeDream} from '../services/dreams/serializeDream';
import {updateDream} from '../services/dreams/updateDream';
import type {App} from './types';

export function registerDreamRoutes(
  app: App,
  dependencies: Dependencies,
): void {
  app.post(
    '/dreams',
    {
      schema: {
        summary: 'Create a private dream; a repeated id returns the stored one',
        body: createDreamRequestSchema,
        response: {200: dreamSchema, 201: dreamSchema},
      },
    },
    async ({user, body}, reply) => {
      const {dream, isCreated} = await createDream(dependencies, user.id, body);
      return reply.status(isCreated ? 201 : 200).send(serializeDream(dream));
    },
  );

  app.get(
    '/dreams',
    {
      schema: {
        summary: 'List own dreams changed or deleted since a cursor',
        querystring: dreamChangesQuerySchema,
        response: {200: dreamChangesSchema},
      },
    },
    ({user, query}) => listDreamChanges(dependencies, user, query),
  );

  app.get(
    '/dreams/:id',
    {
      schema: {
        summary: 'Get an own dream',
        params: idParamsSchema,
        response: {200: dreamSchema},
      },
    },
    async ({user, params}) =>
      serializeDream(
        await getOwnDream(dependencies.database, user.id, params.id),
      ),
  );

  app.patch(
    '/dreams/:id',
    {
      schema: {
        summary: 'Update an own dream that is at baseRevision',
        params: idParamsSchema,
        body: updateDreamRequestSchema,
        response: {200: dreamSchema},
      },
    },
    async ({user, params, body}) =>
      serializeDream(await updateDream(dependencies, user.id, params.id, body)),
  );

  app.delete(
    '/dreams/:id',
    {
      schema: {
        summary: 'Delete an own dream',
        params: idParamsSchema,
        querystring: deleteDreamQuerySchema,
        response: {204: z.undefined()},
      },
    },
    async ({user, params, query}, reply) => {
      await deleteDream(dependencies, user.id, params.id, query.baseRevision);
      return reply.status(204).send();
    },
  );
}
