import {
  mapStatsQuerySchema,
  mapStatsSchema,
} from '@moonwake/contracts/mapStats';

import type {Dependencies} from '../dependencies';
import {listMapStats} from '../services/map/mapStats';
import type {App} from './types';

export function registerMapRoutes(app: App, dependencies: Dependencies): void {
  app.get(
    '/map/stats',
    {
      schema: {
        summary: 'List the theme counts of recent public dreams by country',
        querystring: mapStatsQuerySchema,
        response: {200: mapStatsSchema},
      },
    },
    ({query}) => listMapStats(dependencies, query.theme),
  );
}
