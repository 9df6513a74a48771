import {fork} from 'node:child_process';
import {once} from 'node:events';

export type ForkedTestServer = {url: string; stop: () => Promise<void>};

/** The working directory must be the repository root. */
export async function forkTestServer(
  environment: Record<string, string> = {},
): Promise<ForkedTestServer> {
  const child = fork(
    'dev/server/testServerMain.ts',
    [JSON.stringify(environment)],
    {execArgv: ['--import', 'tsx']},
  );
  const url = await new Promise<string>((resolve, reject) => {
    child.once('message', resolve);
    child.once('exit', exitCode =>
      reject(new Error(`Test server exited with exitCode=${exitCode}`)),
    );
  });
  return {
    url,
    async stop() {
      child.disconnect();
      await once(child, 'exit');
    },
  };
}
