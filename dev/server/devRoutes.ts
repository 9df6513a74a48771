import {ApiError} from '@moonwake/backend/apiError';
import type {Dependencies} from '@moonwake/backend/dependencies';
import type {App} from '@moonwake/backend/routes/types';
import {codeRequestSchema} from '@moonwake/contracts/auth';
import {idParamsSchema} from '@moonwake/contracts/identifiers';
import {z} from 'zod';

import type {Fakes} from './fakes/createFakes';
import {FAKE_MODES} from './fakes/fakeControl';
import {runScheduledJob, SCHEDULED_JOB_NAMES} from './runScheduledJob';
import {TEST_LOGINS} from './testLogins';
import {applyUserSettings, userSettingsSchema} from './userSettings';

const LOOPBACK_ADDRESSES = ['127.0.0.1', '::1', '::ffff:127.0.0.1'];

function assertLoopbackClient(ip: string): void {
  if (!LOOPBACK_ADDRESSES.includes(ip)) {
    throw new ApiError('not_found', `Dev controls do not serve ip=${ip}`);
  }
}

export function registerDevRoutes(
  app: App,
  dependencies: Dependencies,
  fakes: Fakes,
): void {
  app.get(
    '/dev/mail',
    {schema: {querystring: codeRequestSchema}},
    ({ip, query}) => {
      // The dev panel on a phone reads the codes of the test logins.
      if (!TEST_LOGINS.some(({email}) => email === query.email)) {
        assertLoopbackClient(ip);
      }
      const code = fakes.mail.getLastCode(query.email);
      if (!code) {
        throw new ApiError(
          'not_found',
          `No code was sent to email=${query.email}`,
        );
      }
      return {code};
    },
  );

  app.patch(
    '/dev/users/:id',
    {
      schema: {
        params: idParamsSchema,
        body: userSettingsSchema,
      },
    },
    async ({ip, params, body}, reply) => {
      assertLoopbackClient(ip);
      await applyUserSettings(dependencies, params.id, body);
      return reply.status(204).send();
    },
  );

  app.put(
    '/dev/fakes/:name',
    {
      schema: {
        params: z.object({name: z.enum(Object.keys(fakes) as (keyof Fakes)[])}),
        body: z.object({
          mode: z.enum(FAKE_MODES),
          delayMs: z.int32().min(0).optional(),
        }),
      },
    },
    ({ip, params, body}, reply) => {
      assertLoopbackClient(ip);
      fakes[params.name].setMode(body.mode, body.delayMs);
      return reply.status(204).send();
    },
  );

  app.post(
    '/dev/jobs/:name',
    {
      schema: {
        params: z.object({
          name: z.enum(SCHEDULED_JOB_NAMES),
        }),
      },
    },
    async ({ip, params}, reply) => {
      assertLoopbackClient(ip);
      await runScheduledJob(dependencies, params.name);
      return reply.status(204).send();
    },
  );
}
