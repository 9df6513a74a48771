import {execa} from 'execa';
import {expect, it} from 'vitest';

import {createTestUser} from './support/factories';
import {createModerator} from './support/social';
import {sendRequest, server, setUpTestServer} from './support/testServer';

const QUEUE_URL = '/moderation/reports';

setUpTestServer({hasWorker: false});

function runCommand(...commandArguments: string[]) {
  return execa(
    'node',
    ['--import', 'tsx', 'backend/src/operator.ts', ...commandArguments],
    {env: server.environment, reject: false},
  );
}

it('grants the moderator role', async () => {
  const user = await createTestUser();

  await runCommand('grant-moderator', user.email.toUpperCase());

  expect((await sendRequest(user, 'GET', QUEUE_URL)).status).toBe(200);
});

it('revokes the moderator role from an open session', async () => {
  const moderator = await createModerator();

  await runCommand('revoke-moderator', moderator.email);

  expect((await sendRequest(moderator, 'GET', QUEUE_URL)).status).toBe(403);
});

it('deletes an account', async () => {
  const user = await createTestUser();

  await runCommand('delete-account', user.email);

  expect((await sendRequest(user, 'GET', '/me')).status).toBe(401);
});

it('fails for an unknown address', async () => {
  expect(
    await runCommand('grant-moderator', 'unknown@example.com'),
  ).toMatchObject({
    exitCode: 1,
    stderr: 'No account has email=unknown@example.com',
  });
});
