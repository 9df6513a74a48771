import {once} from 'node:events';
import {createServer} from 'node:http';
import {onTestFinished} from 'vitest';

/**
 * Serves `handleRequest`, which maps a Fetch API Request to a Response, until
 * the test ends. `requests` holds a readable copy of each request.
 */
export async function startLoopbackServer(
  handleRequest: (request: Request) => Response | Promise<Response>,
) {
  const requests: Request[] = [];
  const httpServer = createServer(async (incoming, outgoing) => {
    const body = Buffer.concat(await incoming.toArray());
    const request = new Request(`http://127.0.0.1${incoming.url}`, {
      method: incoming.method,
      headers: incoming.headers,
      body: body.length > 0 ? body : undefined,
    });
    requests.push(request.clone());
    const response = await handleRequest(request);
    outgoing.writeHead(response.status, Object.fromEntries(response.headers));
    outgoing.end(Buffer.from(await response.arrayBuffer()));
  }).listen(0, '127.0.0.1');
  await once(httpServer, 'listening');
  onTestFinished(() => {
    httpServer.closeAllConnections();
    httpServer.close();
  });
  return {url: `http://127.0.0.1:${httpServer.address().port}`, requests};
}
