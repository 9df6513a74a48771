import path from 'node:path';
import {uploadResponseSchema} from '@moonwake/contracts/upload';
import pLimit from 'p-limit';

import type {Dependencies} from '../dependencies';
import {consumeRateLimit} from '../services/rateLimits/rateLimits';
import {storeUpload} from '../services/uploads/uploads';
import {withTemporaryDirectory} from '../temporaryDirectory';
import {receiveUpload} from './receiveUpload';
import type {App} from './types';

export function registerUploadRoutes(
  app: App,
  dependencies: Dependencies,
): void {
  // An upload holds a connection while it is stored, so stalled storage could exhaust the pool.
  const limitConcurrency = pLimit(
    Math.floor(dependencies.config.DATABASE_POOL_SIZE / 2),
  );

  app.post(
    '/media',
    {
      schema: {
        summary: 'Upload a file',
        description:
          'Multipart fields, in this order: `id` (a client UUID), `purpose` (`audio` or `face`), `file`. A repeated `id` returns the same key.',
        consumes: ['multipart/form-data'],
        response: {200: uploadResponseSchema},
      },
    },
    async request => {
      const userId = request.user.id;
      await consumeRateLimit(
        dependencies,
        'RATE_LIMIT_UPLOADS_PER_USER',
        userId,
      );
      return withTemporaryDirectory(async directory => {
        const filePath = path.join(directory, 'upload');
        const fields = await receiveUpload(request, filePath);
        return {
          storageKey: await limitConcurrency(() =>
            storeUpload(dependencies, userId, fields, filePath),
          ),
        };
      });
    },
  );
}
