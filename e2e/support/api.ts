import {randomUUID} from 'node:crypto';
import axios from 'axios';

/** Arranges data through the HTTP API and the dev controls of a test server. */
export function createTestApi(baseUrl: string) {
  async function sendRequest(
    session,
    method: string,
    path: string,
    body?: object,
  ) {
    const response = await axios.request({
      method,
      url: baseUrl + path,
      data: body,
      headers: {
        Authorization: session && `Bearer ${session.token}`,
        'Content-Type': body ? 'application/json' : false,
      },
    });
    return response.data;
  }

  async function readSignInCode(email: string) {
    const {code} = await sendRequest(
      null,
      'GET',
      `/dev/mail?email=${encodeURIComponent(email)}`,
    );
    return code;
  }

  async function signIn(email: string) {
    await sendRequest(null, 'POST', '/auth/code/request', {email});
    return sendRequest(null, 'POST', '/auth/code/verify', {
      email,
      code: await readSignInCode(email),
    });
  }

  return {
    baseUrl,
    sendRequest,
    readSignInCode,
    signIn,

    /** Returns the session of a new user who has completed the first run. */
    async createUser(profile = {}) {
      const session = await signIn(createEmail());
      const user = await sendRequest(session, 'PATCH', '/me', {
        displayName: 'nightowl',
        country: 'DE',
        ...profile,
      });
      return {...session, user};
    },

    createDream: (session, fields = {}) =>
      sendRequest(session, 'POST', '/dreams', {
        id: randomUUID(),
        body: 'A paper boat carried me across a sleeping city.',
        dreamDate: '2026-03-14',
        inputMode: 'text',
        ...fields,
      }),

    listDreams: async session =>
      (await sendRequest(session, 'GET', '/dreams')).items,

    setFakeMode: (name: string, mode: string, delayMs?: number) =>
      sendRequest(null, 'PUT', `/dev/fakes/${name}`, {mode, delayMs}),
  };
}

export function createEmail() {
  return `${randomUUID().slice(0, 13)}@example.com`;
}
