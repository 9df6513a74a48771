import {
  startTestServer,
  type TestServer,
  type TestServerOptions,
} from '@moonwake/dev-server/startTestServer';
import {afterAll, afterEach, beforeAll} from 'vitest';

/** The current file's server. Services read `server.dependencies` on each call. */
export let server: TestServer;

/** Gives the file its own database, and restores the dependencies after each test. */
export function setUpTestServer(options?: TestServerOptions) {
  let defaultDependencies;

  beforeAll(async () => {
    server = await startTestServer(options);
    defaultDependencies = {...server.dependencies};
  });

  afterEach(() => {
    Object.assign(server.dependencies, defaultDependencies);
    Object.values(server.fakes).forEach(fake => fake.setMode('succeed'));
  });

  afterAll(() => server?.stop());
}

export function setServerTime(time: Date | string) {
  server.dependencies.getCurrentTime = () => new Date(time);
}

export function overrideConfig(values: object) {
  server.dependencies.config = {...server.dependencies.config, ...values};
}

/** A null `user` sends no token. */
export async function sendRequest(
  user,
  method,
  url: string,
  payload?,
  headers = {},
) {
  const response = await server.app.inject({
    method,
    url,
    payload,
    headers: {...(user && {authorization: `Bearer ${user.token}`}), ...headers},
  });
  const isJson =
    response.body !== '' && response.headers['content-type']?.includes('json');
  return {
    status: response.statusCode,
    headers: response.headers,
    body: isJson ? response.json() : response.rawPayload,
  };
}

/** For `toMatchObject` on a response. */
export function createErrorMatcher(
  status: number,
  code: string,
  details?: object,
) {
  return {status, body: {error: {code, ...(details && {details})}}};
}

export async function queryRows(statement: string, values = []) {
  const {rows} = await server.dependencies.database.$client.query(
    statement,
    values,
  );
  return rows;
}
