import {storageKeySchema} from '@moonwake/contracts/identifiers';
import parseRange from 'range-parser';
import {z} from 'zod';

import {ApiError} from '../apiError';
import type {Dependencies} from '../dependencies';
import {getReadableFile} from '../services/files/fileAccess';
import type {App} from './types';

const UNSATISFIABLE_RANGE = -1;

export function registerFileRoutes(
  app: App,
  {database, fileStorage}: Dependencies,
): void {
  app.get(
    '/files/:storageKey',
    {
      schema: {
        summary: 'Download a file or one byte range of it',
        params: z.object({storageKey: storageKeySchema}),
        querystring: z.object({size: z.literal('thumbnail').optional()}),
      },
    },
    async ({user, params, query, headers}, reply) => {
      const {storageKey, byteCount, contentType} = await getReadableFile(
        database,
        user,
        {
          storageKey: params.storageKey,
          isThumbnail: query.size === 'thumbnail',
        },
      );

      const ranges = parseRange(byteCount, headers.range ?? '', {
        combine: true,
      });
      if (ranges === UNSATISFIABLE_RANGE) {
        reply.header('Content-Range', `bytes */${byteCount}`);
        throw new ApiError(
          'range_not_satisfiable',
          `Range is outside byteCount=${byteCount}`,
        );
      }
      // RFC 9110 allows a full response to a malformed or multiple range.
      const range =
        Array.isArray(ranges) && ranges.type === 'bytes' && ranges.length === 1
          ? ranges[0]
          : undefined;

      const content = await fileStorage.readFile(storageKey, range);
      if (range) {
        reply
          .status(206)
          .header(
            'Content-Range',
            `bytes ${range.start}-${range.end}/${byteCount}`,
          );
      }
      return reply
        .headers({
          'Accept-Ranges': 'bytes',
          'Cache-Control': 'private, no-cache',
          'Content-Length': range ? range.end - range.start + 1 : byteCount,
          'Content-Type': contentType,
        })
        .send(content);
    },
  );
}
