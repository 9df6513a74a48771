import {beforeEach, test} from 'vitest';

import {testAudioTranscriber} from '../../../backend/tests/support/audio';
import {
  createTestUser,
  listServerDreams,
} from '../../../backend/tests/support/factories';
import {
  server,
  setUpTestServer,
} from '../../../backend/tests/support/testServer';
import {startSimulatedDevice} from './simulatedDevice';

export const BODY = 'A paper boat carried me across a sleeping city.';
export const OTHER_BODY = 'The lighthouse shone only for moths.';

/** Starts the real backend, with a transcriber that returns each recording's speech. */
export function setUpSyncBackend() {
  setUpTestServer();
  beforeEach(() => {
    server.dependencies.transcriber = testAudioTranscriber;
  });
}

async function provideDevice({user}, provideFixture) {
  const device = await startSimulatedDevice(server.url, user);
  await provideFixture(device);
  device.network.stopProxy();
}

/** Provides a new `user` and two of their devices. */
export const it = test.extend({
  user: async ({}, provideFixture) => provideFixture(await createTestUser()),
  device: provideDevice,
  otherDevice: provideDevice,
});

export async function listServerBodies(user) {
  return (await listServerDreams(user)).map(({body}) => body).sort();
}
