import {
  connect,
  type ClientHttp2Session,
  type ClientHttp2Stream,
  type OutgoingHttpHeaders,
} from 'node:http2';
import {text} from 'node:stream/consumers';

const REQUEST_TIMEOUT_MS = 10_000;

type Http2Client = {
  sendRequest: (
    headers: OutgoingHttpHeaders,
    body: string,
  ) => Promise<{status: number; body: string}>;
};

function waitForStatus(stream: ClientHttp2Stream): Promise<number> {
  return new Promise((resolve, reject) => {
    stream.on('response', headers => resolve(Number(headers[':status'])));
    stream.on('error', reject);
    // A dropped connection can close the stream without an error.
    stream.on('close', () =>
      reject(
        new Error(
          `Stream closed before its response with rstCode=${stream.rstCode}`,
        ),
      ),
    );
  });
}

/** Keeps one connection to `baseUrl`, and opens another after it closes or fails. */
export function createHttp2Client(baseUrl: string): Http2Client {
  let currentSession: ClientHttp2Session | undefined;

  function getSession(): ClientHttp2Session {
    if (!currentSession || currentSession.closed || currentSession.destroyed) {
      const session = connect(baseUrl);
      // Without a listener, an error on an idle connection ends the process.
      session.on('error', () => session.destroy());
      session.unref();
      currentSession = session;
    }
    return currentSession;
  }

  return {
    async sendRequest(headers, body) {
      const session = getSession();
      const signal = AbortSignal.timeout(REQUEST_TIMEOUT_MS);
      try {
        const stream = session.request(headers, {signal}).end(body);
        return {status: await waitForStatus(stream), body: await text(stream)};
      } catch (error) {
        session.destroy();
        throw error;
      }
    },
  };
}
