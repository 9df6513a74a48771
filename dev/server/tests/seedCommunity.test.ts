import {addDays} from 'date-fns/addDays';
import {expect, it} from 'vitest';

import {
  queryRows,
  server,
  setServerTime,
  setUpTestServer,
} from '../../../backend/tests/support/testServer';
import {seedCommunity} from '../seed/seedCommunity';

setUpTestServer({hasWorker: false});

function listCountryTotals() {
  return queryRows(
    'select distinct country, dream_count from country_theme_stats order by country',
  );
}

it('produces the same map when it runs again a month later', async () => {
  await seedCommunity(server.dependencies);
  const expectedTotals = await listCountryTotals();
  setServerTime(addDays(new Date(), 30));

  await seedCommunity(server.dependencies);

  expect(expectedTotals).not.toEqual([]);
  expect(await listCountryTotals()).toEqual(expectedTotals);
});
