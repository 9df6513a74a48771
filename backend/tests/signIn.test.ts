import {addMinutes} from 'date-fns/addMinutes';
import {describe, expect, it} from 'vitest';

import {
  createEmail,
  createTestUser,
  requestCode,
  verifyCode,
} from './support/factories';
import {
  createErrorMatcher,
  overrideConfig,
  queryRows,
  sendRequest,
  server,
  setServerTime,
  setUpTestServer,
} from './support/testServer';

const CODE_INVALID = createErrorMatcher(400, 'code_invalid');

setUpTestServer({hasWorker: false});

function sendCodeRequest(email: string) {
  return sendRequest(null, 'POST', '/auth/code/request', {email});
}

describe('POST /auth/code/request', () => {
  it('mails a six-digit code', async () => {
    const email = createEmail();

    const response = await sendCodeRequest(email);

    expect(response.status).toBe(204);
    expect(server.fakes.mail.getLastCode(email)).toMatch(/^\d{6}$/);
  });

  it('stores only hashes of the address and the code', async () => {
    await requestCode(createEmail());

    const [row] = await queryRows(
      'select email_hash, code_hash from sign_in_codes',
    );

    expect(`${row.email_hash}${row.code_hash}`).toMatch(/^[0-9a-f]{128}$/);
  });

  it.each(['moon', 'a@b', 'a@example.com\r\nBcc: b@example.com'])(
    'refuses the address %j',
    async email => {
      expect(await sendCodeRequest(email)).toMatchObject(
        createErrorMatcher(400, 'validation_failed', {field: 'email'}),
      );
    },
  );

  it('admits five of many concurrent requests for one address', async () => {
    const email = createEmail();

    const responses = await Promise.all(
      Array.from({length: 12}, () => sendCodeRequest(email)),
    );

    expect(responses.filter(({status}) => status === 204)).toHaveLength(5);
  });

  it('returns 429 with Retry-After past the limit for an IP address', async () => {
    overrideConfig({RATE_LIMIT_SIGN_INS_PER_IP: 1});
    await sendCodeRequest(createEmail());

    const response = await sendCodeRequest(createEmail());

    expect(response).toMatchObject(createErrorMatcher(429, 'rate_limited'));
    expect(Number(response.headers['retry-after'])).toBeGreaterThan(0);
  });

  it('returns 503 when mail delivery fails', async () => {
    server.fakes.mail.setMode('fail');

    expect(await sendCodeRequest(createEmail())).toMatchObject(
      createErrorMatcher(503, 'capability_unavailable'),
    );
  });
});

describe('POST /auth/code/verify', () => {
  it('creates a free user without a profile at the first sign-in', async () => {
    expect(await createTestUser()).toMatchObject({
      displayName: null,
      country: null,
      tier: 'free',
      termsAcceptedAt: expect.any(String),
    });
  });

  it('signs in to the same account whatever the case and spacing', async () => {
    const user = await createTestUser();
    const code = await requestCode(user.email);

    const response = await verifyCode(
      ` ${user.email.toUpperCase()} `,
      `${code.slice(0, 3)} ${code.slice(3)}`,
    );

    expect(response.body.user.id).toBe(user.id);
  });

  it('accepts a code once under concurrent requests', async () => {
    const email = createEmail();
    const code = await requestCode(email);

    const responses = await Promise.all(
      Array.from({length: 10}, () => verifyCode(email, code)),
    );

    expect(responses.filter(({status}) => status === 200)).toHaveLength(1);
  });

  it('refuses a code after ten minutes', async () => {
    const email = createEmail();
    const code = await requestCode(email);
    setServerTime(addMinutes(new Date(), 10));

    expect(await verifyCode(email, code)).toMatchObject(CODE_INVALID);
  });

  it.each([
    [4, 200],
    [5, 400],
  ])(
    'after %i wrong attempts responds to the correct code with %i',
    async (attemptCount, expectedStatus) => {
      const email = createEmail();
      const code = await requestCode(email);
      const wrongCode = code === '000000' ? '000001' : '000000';
      await Promise.all(
        Array.from({length: attemptCount}, () => verifyCode(email, wrongCode)),
      );

      expect((await verifyCode(email, code)).status).toBe(expectedStatus);
    },
  );

  it('refuses a code that was sent to another address', async () => {
    const code = await requestCode(createEmail());

    expect(await verifyCode(createEmail(), code)).toMatchObject(CODE_INVALID);
  });
});
