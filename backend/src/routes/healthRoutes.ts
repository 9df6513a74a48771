import {z} from 'zod';

import type {Dependencies} from '../dependencies';
import {PUBLIC_ROUTE} from './authentication';
import type {App} from './types';

export function registerHealthRoutes(app: App, {database}: Dependencies): void {
  app.get(
    '/health',
    {
      schema: {
        ...PUBLIC_ROUTE,
        summary: 'Check that the database is reachable',
        response: {200: z.object({status: z.literal('ok')})},
      },
    },
    async () => {
      await database.execute('select 1');
      return {status: 'ok' as const};
    },
  );
}
