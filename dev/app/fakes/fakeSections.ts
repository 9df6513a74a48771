import type {Adapters} from '@/adapters/types';
import {createApiClient} from '@/services/apiClient';
import {fetchRecaps} from '@/services/recapApi';
import {readStoredSession} from '@/store/storedSession';

import type {DevSection} from '../DevPanel';
import type {FakePush} from './fakePush';
import {FAKE_STORE_MODES, type FakeStore} from './fakeStore';

export function createBillingSection(store: FakeStore): DevSection {
  return {
    title: 'Billing',
    actions: [
      ...FAKE_STORE_MODES.map(mode => ({
        label: `Store mode: ${mode}`,
        performAction: () => store.setMode(mode),
      })),
      {
        label: 'Approve the pending purchase',
        performAction: store.approvePendingPurchase,
      },
      {
        label: 'Add an Ultra purchase to restore',
        performAction: () => store.addRestorablePurchase('ultra_annual'),
      },
    ],
  };
}

async function fetchNewestRecapId({
  apiBaseUrl,
  secureStorage,
}: Adapters): Promise<string> {
  const session = await readStoredSession(secureStorage);
  const client = createApiClient({baseUrl: apiBaseUrl, token: session?.token});
  const items = await fetchRecaps(client);
  if (!items[0]) {
    throw new Error('GET /recaps returned no items. Sign in as Ultra.');
  }
  return items[0].id;
}

export function createPushSection(
  push: FakePush,
  adapters: Adapters,
): DevSection {
  return {
    title: 'Push',
    actions: [
      {
        label: 'Tap a recap-ready notification',
        async performAction() {
          const recapId = await fetchNewestRecapId(adapters);
          push.emitDelivery({
            event: {type: 'recap_ready', recapId},
            isTapped: true,
          });
        },
      },
      {
        label: 'Tap a friend-request notification',
        performAction: () =>
          push.emitDelivery({event: {type: 'friend_request'}, isTapped: true}),
      },
      {
        label: 'Deny notification permission',
        performAction: () => push.setPermission('denied'),
      },
    ],
  };
}
