import {adListSchema} from '@moonwake/contracts/ads';

import type {Dependencies} from '../dependencies';
import {listAds} from '../services/ads/ads';
import type {App} from './types';

export function registerAdRoutes(app: App, dependencies: Dependencies): void {
  app.get(
    '/ads',
    {
      schema: {
        summary: 'List the ads for the feed; empty on a paid tier',
        response: {200: adListSchema},
      },
    },
    ({user}) => ({items: listAds(dependencies, user)}),
  );
}
