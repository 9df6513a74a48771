import {recapListSchema} from '@moonwake/contracts/recap';

import type {Dependencies} from '../dependencies';
import {listRecaps} from '../services/recaps/recaps';
import type {App} from './types';

export function registerRecapRoutes(
  app: App,
  dependencies: Dependencies,
): void {
  app.get(
    '/recaps',
    {
      schema: {
        summary: 'List own monthly recaps, newest first',
        response: {200: recapListSchema},
      },
    },
    ({user}) => listRecaps(dependencies, user.id),
  );
}
