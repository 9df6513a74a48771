import {codeRequestSchema} from '@moonwake/contracts/auth';
import {z} from 'zod';

import {parseConfig} from './config';
import {createProductionDependencies} from './productionDependencies';
import {setModeratorFlag} from './services/moderation/moderatorRole';

const argumentsSchema = z.tuple([
  z.enum(['grant', 'revoke']),
  codeRequestSchema.shape.email,
]);

const parsedArguments = argumentsSchema.safeParse(process.argv.slice(2));
if (!parsedArguments.success) {
  process.stderr.write('Usage: npm run moderator -- <grant|revoke> <email>\n');
  process.exit(2);
}

const [action, email] = parsedArguments.data;
const isModerator = action === 'grant';
const dependencies = createProductionDependencies(parseConfig(process.env));
const hasAccount = await setModeratorFlag(dependencies, email, isModerator);
await dependencies.database.$client.end();

if (hasAccount) {
  process.stdout.write(`Set isModerator=${isModerator} for email=${email}\n`);
} else {
  process.stderr.write(`No account has email=${email}\n`);
  process.exitCode = 1;
}
