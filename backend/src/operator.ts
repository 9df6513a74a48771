// The operator's commands for one account. See docs/configuration.md.
import {emailSchema} from '@moonwake/contracts/auth';
import {z} from 'zod';

import {parseConfig} from './config';
import {createProductionDependencies} from './productionDependencies';
import {deleteAccount} from './services/account/accountDeletion';
import {setModeratorFlag} from './services/moderation/moderatorRole';
import {findUserByEmail} from './services/users/users';

const ACTIONS = [
  'grant-moderator',
  'revoke-moderator',
  'delete-account',
] as const;

const parsedArguments = z
  .tuple([z.enum(ACTIONS), emailSchema])
  .safeParse(process.argv.slice(2));
if (!parsedArguments.success) {
  process.stderr.write(
    `Usage: npm run operator -- <${ACTIONS.join('|')}> <email>\n`,
  );
  process.exit(2);
}

const [action, email] = parsedArguments.data;
const dependencies = createProductionDependencies(parseConfig(process.env));
const user = await findUserByEmail(dependencies, email);
if (user) {
  await (action === 'delete-account'
    ? deleteAccount(dependencies, user.id)
    : setModeratorFlag(dependencies, user.id, action === 'grant-moderator'));
  process.stdout.write(`Completed action=${action} for email=${email}\n`);
} else {
  process.stderr.write(`No account has email=${email}\n`);
  process.exitCode = 1;
}
await dependencies.database.$client.end();
