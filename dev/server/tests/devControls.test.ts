import {expect, it} from 'vitest';

import {
  createEmail,
  requestCode,
} from '../../../backend/tests/support/factories';
import {
  server,
  setUpTestServer,
} from '../../../backend/tests/support/testServer';

setUpTestServer({hasWorker: false});

/** `inject` opens no socket. The address is from a range reserved for examples. */
async function getRemoteStatus(request) {
  return (await server.app.inject({...request, remoteAddress: '192.0.2.10'}))
    .statusCode;
}

it('gives the code of a test login to a client that is not on loopback', async () => {
  await requestCode('free@moonwake.test');

  expect(
    await getRemoteStatus({url: '/dev/mail?email=free@moonwake.test'}),
  ).toBe(200);
});

it('hides other codes from a client that is not on loopback', async () => {
  const email = createEmail();
  await requestCode(email);

  expect(await getRemoteStatus({url: `/dev/mail?email=${email}`})).toBe(404);
});

it('refuses to configure a fake for a client that is not on loopback', async () => {
  expect(
    await getRemoteStatus({
      method: 'PUT',
      url: '/dev/fakes/mail',
      payload: {mode: 'fail'},
    }),
  ).toBe(404);
});
