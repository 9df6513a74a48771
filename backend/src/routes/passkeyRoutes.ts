import {sessionSchema} from '@moonwake/contracts/auth';
import {idParamsSchema} from '@moonwake/contracts/identifiers';
import {
  assertionOptionsSchema,
  assertionSchema,
  passkeyListSchema,
  passkeySchema,
  registrationOptionsSchema,
  registrationSchema,
} from '@moonwake/contracts/passkeys';
import {z} from 'zod';

import type {Dependencies} from '../dependencies';
import {
  createAssertionOptions,
  signInWithPasskey,
} from '../services/passkeys/assertion';
import {deletePasskey, listPasskeys} from '../services/passkeys/passkeys';
import {
  createRegistrationOptions,
  registerPasskey,
} from '../services/passkeys/registration';
import {consumeRateLimit} from '../services/rateLimits/rateLimits';
import {PUBLIC_ROUTE} from './authentication';
import type {App} from './types';

// Each verification consumes a challenge, so limiting the options limits both.
export function registerPasskeyRoutes(
  app: App,
  dependencies: Dependencies,
): void {
  app.post(
    '/auth/passkey/register/options',
    {
      schema: {
        summary: 'Start adding a passkey',
        response: {200: registrationOptionsSchema},
      },
    },
    async ({ip, user}) => {
      await consumeRateLimit(dependencies, 'RATE_LIMIT_SIGN_INS_PER_IP', ip);
      return createRegistrationOptions(dependencies, user);
    },
  );

  app.post(
    '/auth/passkey/register/verify',
    {
      schema: {
        summary: 'Finish adding a passkey',
        body: registrationSchema,
        response: {200: passkeySchema},
      },
    },
    ({user, body}) => registerPasskey(dependencies, user.id, body),
  );

  app.post(
    '/auth/passkey/assert/options',
    {
      schema: {
        ...PUBLIC_ROUTE,
        summary: 'Start a passkey sign-in',
        response: {200: assertionOptionsSchema},
      },
    },
    async ({ip}) => {
      await consumeRateLimit(dependencies, 'RATE_LIMIT_SIGN_INS_PER_IP', ip);
      return createAssertionOptions(dependencies);
    },
  );

  app.post(
    '/auth/passkey/assert/verify',
    {
      schema: {
        ...PUBLIC_ROUTE,
        summary: 'Exchange a passkey assertion for a session',
        body: assertionSchema,
        response: {200: sessionSchema},
      },
    },
    ({body}) => signInWithPasskey(dependencies, body),
  );

  app.get(
    '/me/passkeys',
    {
      schema: {
        summary: "List the user's passkeys",
        response: {200: passkeyListSchema},
      },
    },
    async ({user}) => ({
      items: await listPasskeys(dependencies.database, user.id),
    }),
  );

  app.delete(
    '/me/passkeys/:id',
    {
      schema: {
        summary: 'Remove a passkey',
        params: idParamsSchema,
        response: {204: z.undefined()},
      },
    },
    async ({user, params}, reply) => {
      await deletePasskey(dependencies.database, user.id, params.id);
      return reply.status(204).send();
    },
  );
}
