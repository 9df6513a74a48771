import {DatabaseUnreachableError} from './databaseAdmin';
import {readDevConfig, readEnvironment} from './devConfig';
import {createFakes} from './fakes/createFakes';
import {seedDatabase} from './seed/seedDatabase';
import {startDevServer, type DevServer} from './startDevServer';
import {TEST_LOGINS} from './testLogins';

const FAKE_DELAY_MS = 1200;

function printCode(email: string, code: string): void {
  // The fake inbox is for a developer's terminal, never for a log file.
  const hint = `read it at http://localhost:${readDevConfig().PORT}/dev/mail?email=${encodeURIComponent(email)}`;
  console.log(
    `Sign-in code for ${email}: ${process.stdout.isTTY ? code : hint}`,
  );
}

function exitWithError(error: unknown): never {
  console.error(
    error instanceof DatabaseUnreachableError ? error.message : error,
  );
  process.exit(1);
}

/** Starts and seeds the dev server, and stops it once `waitForExit` settles. */
export async function runDevServer(
  waitForExit: (server: DevServer) => Promise<void>,
): Promise<void> {
  const fakes = createFakes({delayMs: FAKE_DELAY_MS, onCodeSent: printCode});
  const server = await startDevServer(readDevConfig(), fakes).catch(
    exitWithError,
  );
  try {
    if (readEnvironment().SEED_DATA !== 'false') {
      await seedDatabase(server.dependencies);
      console.log('Test logins (tap DEV at the right edge of the app):');
      for (const {email, description} of TEST_LOGINS) {
        console.log(`  ${email.padEnd(26)}${description}`);
      }
    }
    console.log(`Moonwake API and worker: ${server.url}`);
    await waitForExit(server);
  } finally {
    await server.stop();
  }
}
