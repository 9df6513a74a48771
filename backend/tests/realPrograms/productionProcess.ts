import {execa} from 'execa';

import {findFreePort, waitUntil} from './programs';

/** Runs a production npm script with only `environment`, in its own process group. */
export function startScript(
  directory: string,
  scriptName: string,
  environment,
) {
  const child = execa('npm', ['run', '--silent', scriptName], {
    cwd: directory,
    env: {
      PATH: process.env.PATH,
      npm_config_update_notifier: 'false',
      ...environment,
    },
    extendEnv: false,
    detached: true,
    all: true,
    reject: false,
  });
  const isRunning = () => child.exitCode === null && child.signalCode === null;
  return {
    result: child,
    isRunning,
    async sendSignal(signal: string) {
      if (isRunning()) {
        process.kill(-child.pid, signal);
      }
      return child;
    },
  };
}

export async function startApi(directory: string, environment) {
  const port = await findFreePort();
  const url = `http://127.0.0.1:${port}`;
  const script = startScript(directory, 'start', {
    ...environment,
    PORT: String(port),
  });
  await waitUntil(
    'the API is healthy',
    async () => !script.isRunning() || (await fetch(`${url}/health`)).ok,
  );
  if (!script.isRunning()) {
    throw new Error(`The API exited: ${(await script.result).all}`);
  }
  return {...script, url};
}

/** A null `user` sends no token. */
export async function sendHttpRequest(
  baseUrl: string,
  user,
  method: string,
  path: string,
  payload?,
) {
  const isJson = payload !== undefined && !(payload instanceof FormData);
  const response = await fetch(baseUrl + path, {
    method,
    headers: {
      ...(user && {authorization: `Bearer ${user.token}`}),
      ...(isJson && {'content-type': 'application/json'}),
    },
    body: isJson ? JSON.stringify(payload) : payload,
    signal: AbortSignal.timeout(30_000),
  });
  const content = Buffer.from(await response.arrayBuffer());
  const hasJson =
    content.length > 0 &&
    response.headers.get('content-type')?.includes('json');
  return {
    status: response.status,
    body: hasJson ? JSON.parse(content.toString()) : content,
  };
}
