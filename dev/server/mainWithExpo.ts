import {waitForShutdownSignal} from '@moonwake/backend/shutdown';
import {execa} from 'execa';

import {runDevServer} from './runDevServer';

await runDevServer(async ({url}) => {
  const abortController = new AbortController();
  void waitForShutdownSignal().then(() => abortController.abort());
  // Expo inherits the terminal, which its QR code and shortcuts need.
  const {exitCode} = await execa(
    'expo',
    ['start', '--dev-client', ...process.argv.slice(2)],
    {
      cwd: new URL('../app', import.meta.url),
      env: {
        EXPO_PUBLIC_API_PORT: new URL(url).port,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
      },
      stdio: 'inherit',
      preferLocal: true,
      cancelSignal: abortController.signal,
      reject: false,
    },
  );
  process.exitCode = exitCode;
});
