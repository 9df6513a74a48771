import {once} from 'node:events';
import {createServer, request as createRequest} from 'node:http';

type CannedResponse = {status: number; body: string};

/** `onResponse` runs after the backend has responded, and delays the response. */
type Fault =
  | 'lose_request'
  | 'lose_response'
  | CannedResponse
  | {onResponse: () => unknown}
  | null
  | false;

/** `route` has the form `POST /dreams`. */
type FaultSelector = (route: string) => Fault;

export const CAPTIVE_PORTAL = {
  status: 200,
  body: '<html>Accept the terms to get online</html>',
};

export function createErrorFault(
  status: number,
  code: string,
  details?: object,
) {
  return {
    status,
    body: JSON.stringify({error: {code, message: 'Injected fault', details}}),
  };
}

/** Selects `fault` for the first `count` requests whose route starts with `prefix`. */
export function failFirstRequests(
  prefix: string,
  fault: Fault,
  count = 1,
): FaultSelector {
  let remainingCount = count;
  return route => route.startsWith(prefix) && remainingCount-- > 0 && fault;
}

/** Starts the network between one device and the backend at `backendUrl`. */
export async function startFaultProxy(backendUrl: string) {
  let selectFault: FaultSelector = () => null;
  const routes: string[] = [];
  const activeRequests = new Set();

  async function forwardRequest(incoming, outgoing) {
    const body = Buffer.concat(await incoming.toArray());
    const route = `${incoming.method} ${incoming.url}`;
    routes.push(route);
    const fault = selectFault(route);
    if (fault === 'lose_request') {
      return outgoing.destroy();
    }
    if (fault?.status) {
      return outgoing.writeHead(fault.status).end(fault.body);
    }
    const upstream = createRequest(backendUrl + incoming.url, {
      method: incoming.method,
      headers: incoming.headers,
    }).end(body);
    const [response] = await once(upstream, 'response');
    const responseBody = Buffer.concat(await response.toArray());
    if (fault === 'lose_response') {
      return outgoing.destroy();
    }
    await fault?.onResponse?.();
    outgoing.writeHead(response.statusCode, response.headers).end(responseBody);
  }

  const server = createServer(
    {keepAliveTimeout: 120_000},
    (incoming, outgoing) => {
      const activeRequest = forwardRequest(incoming, outgoing)
        .catch(() => outgoing.destroy())
        .finally(() => activeRequests.delete(activeRequest));
      activeRequests.add(activeRequest);
    },
  ).listen(0, '127.0.0.1');
  await once(server, 'listening');

  return {
    url: `http://127.0.0.1:${server.address().port}`,
    routes,
    setFaults(selector: FaultSelector) {
      selectFault = selector;
    },
    setOffline(isOffline: boolean) {
      selectFault = () => isOffline && 'lose_request';
    },
    waitForActiveRequests: () => Promise.all(activeRequests),
    stopProxy() {
      server.closeAllConnections();
      server.close();
    },
  };
}
