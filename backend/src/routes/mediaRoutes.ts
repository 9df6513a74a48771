import {idParamsSchema} from '@moonwake/contracts/identifiers';
import {mediaItemSchema, mediaRequestSchema} from '@moonwake/contracts/media';
import {z} from 'zod';

import type {Dependencies} from '../dependencies';
import {deleteMediaItem} from '../services/media/deleteMedia';
import {getMediaItem, serializeMediaItem} from '../services/media/mediaItems';
import {requestMedia} from '../services/media/requestMedia';
import type {App} from './types';

export function registerMediaRoutes(
  app: App,
  dependencies: Dependencies,
): void {
  app.post(
    '/dreams/:id/media',
    {
      schema: {
        summary: 'Generate an image, a video or a face image for an own dream',
        params: idParamsSchema,
        body: mediaRequestSchema,
        response: {202: mediaItemSchema},
      },
    },
    async ({user, params, body}, reply) => {
      const item = await requestMedia(dependencies, user, params.id, body);
      return reply.status(202).send(serializeMediaItem(item));
    },
  );

  app.get(
    '/media/:id',
    {
      schema: {
        summary: 'Get an own media item',
        params: idParamsSchema,
        response: {200: mediaItemSchema},
      },
    },
    async ({user, params}) =>
      serializeMediaItem(await getMediaItem(dependencies, user.id, params.id)),
  );

  app.delete(
    '/media/:id',
    {
      schema: {
        summary: 'Delete an own media item and its files',
        params: idParamsSchema,
        response: {204: z.undefined()},
      },
    },
    async ({user, params}, reply) => {
      await deleteMediaItem(dependencies, user.id, params.id);
      return reply.status(204).send();
    },
  );
}
