import {addMinutes} from 'date-fns/addMinutes';
import {beforeEach, expect, it} from 'vitest';

import {
  createAssertion,
  createAuthenticator,
  createRegistration,
  registerPasskey,
  signInWithPasskey,
  submitAssertion,
  submitRegistration,
} from './support/authenticator';
import {createTestUser} from './support/factories';
import {
  createErrorMatcher,
  sendRequest,
  setServerTime,
  setUpTestServer,
} from './support/testServer';

const FINGERPRINT = Array(32).fill('AB').join(':');
const IOS_ORIGIN = 'https://moonwake.test';
const ANDROID_ORIGIN = `android:apk-key-hash:${Buffer.alloc(32, 0xab).toString('base64url')}`;
const PASSKEY_INVALID = createErrorMatcher(400, 'passkey_invalid');

setUpTestServer({
  hasWorker: false,
  environment: {
    PASSKEY_DOMAIN: 'moonwake.test',
    BUNDLE_ID: 'com.example.moonwake',
    APPLE_TEAM_ID: 'TEAM123456',
    ANDROID_CERTIFICATE_FINGERPRINTS: FINGERPRINT,
  },
});

let user;
let authenticator;
let passkey;

beforeEach(async () => {
  user = await createTestUser();
  authenticator = createAuthenticator(IOS_ORIGIN);
  passkey = (await registerPasskey(user, authenticator)).body;
});

it.each([IOS_ORIGIN, ANDROID_ORIGIN])(
  'signs in from origin=%s',
  async origin => {
    authenticator.origin = origin;

    const {body: session} = await signInWithPasskey(authenticator);

    expect((await sendRequest(session, 'GET', '/me')).body.id).toBe(user.id);
  },
);

it.each([
  {origin: 'https://other.test'},
  {origin: 'http://localhost:8081'},
  {isUserVerified: false},
])('refuses an assertion with %j', async fields => {
  Object.assign(authenticator, fields);

  expect(await signInWithPasskey(authenticator)).toMatchObject(PASSKEY_INVALID);
});

it('refuses a signature from another key', async () => {
  const assertion = await createAssertion(createAuthenticator(IOS_ORIGIN));
  const {id} = authenticator;

  expect(await submitAssertion({...assertion, id, rawId: id})).toMatchObject(
    PASSKEY_INVALID,
  );
});

it.each(['clientDataJSON', 'authenticatorData', 'signature'])(
  'refuses a malformed %s',
  async name => {
    const assertion = await createAssertion(authenticator);
    assertion.response[name] = 'AAAA';

    expect(await submitAssertion(assertion)).toMatchObject(PASSKEY_INVALID);
  },
);

it('accepts a challenge once among concurrent requests', async () => {
  const assertion = await createAssertion(authenticator);

  const responses = await Promise.all(
    [assertion, assertion].map(submitAssertion),
  );

  expect(responses.map(({status}) => status).sort()).toEqual([200, 400]);
});

it('refuses a challenge after 5 minutes', async () => {
  const assertion = await createAssertion(authenticator);
  setServerTime(addMinutes(new Date(), 5));

  expect(await submitAssertion(assertion)).toMatchObject(PASSKEY_INVALID);
});

it("refuses a registration with another user's challenge", async () => {
  const registration = await createRegistration(
    await createTestUser(),
    createAuthenticator(IOS_ORIGIN),
  );

  expect(await submitRegistration(user, registration)).toMatchObject(
    PASSKEY_INVALID,
  );
});

it('refuses a credential that another user has registered', async () => {
  expect(
    await registerPasskey(await createTestUser(), authenticator),
  ).toMatchObject(PASSKEY_INVALID);
});

it('lists the passkey with its last use', async () => {
  await signInWithPasskey(authenticator);

  expect((await sendRequest(user, 'GET', '/me/passkeys')).body.items).toEqual([
    {...passkey, lastUsedAt: expect.any(String)},
  ]);
});

it('refuses a removed passkey', async () => {
  await sendRequest(user, 'DELETE', `/me/passkeys/${passkey.id}`);

  expect(await signInWithPasskey(authenticator)).toMatchObject(PASSKEY_INVALID);
});

it('does not let another user remove the passkey', async () => {
  await sendRequest(
    await createTestUser(),
    'DELETE',
    `/me/passkeys/${passkey.id}`,
  );

  expect((await signInWithPasskey(authenticator)).status).toBe(200);
});

it('serves the iOS domain association', async () => {
  const {body} = await sendRequest(
    null,
    'GET',
    '/.well-known/apple-app-site-association',
  );

  expect(body).toEqual({
    webcredentials: {apps: ['TEAM123456.com.example.moonwake']},
  });
});

it('serves the Android asset links', async () => {
  const {body} = await sendRequest(null, 'GET', '/.well-known/assetlinks.json');

  expect(body[0].target).toEqual({
    namespace: 'android_app',
    package_name: 'com.example.moonwake',
    sha256_cert_fingerprints: [FINGERPRINT],
  });
});
