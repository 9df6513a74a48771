import {
  codeRequestSchema,
  codeVerificationSchema,
  sessionSchema,
} from '@moonwake/contracts/auth';
import {z} from 'zod';

import type {Dependencies} from '../dependencies';
import {revokeSession} from '../services/auth/sessions';
import {sendSignInCode, signInWithCode} from '../services/auth/signInCodes';
import {consumeRateLimit} from '../services/rateLimits/rateLimits';
import {PUBLIC_ROUTE} from './authentication';
import type {App} from './types';

export function registerAuthRoutes(app: App, dependencies: Dependencies): void {
  app.post(
    '/auth/code/request',
    {
      schema: {
        ...PUBLIC_ROUTE,
        summary: 'Mail a sign-in code',
        body: codeRequestSchema,
        response: {204: z.undefined()},
      },
    },
    async (request, reply) => {
      await consumeRateLimit(
        dependencies,
        'RATE_LIMIT_SIGN_INS_PER_IP',
        request.ip,
      );
      await sendSignInCode(dependencies, request.body.email);
      return reply.status(204).send();
    },
  );

  app.post(
    '/auth/code/verify',
    {
      schema: {
        ...PUBLIC_ROUTE,
        summary: 'Exchange a sign-in code for a session',
        body: codeVerificationSchema,
        response: {200: sessionSchema},
      },
    },
    async request => {
      await consumeRateLimit(
        dependencies,
        'RATE_LIMIT_SIGN_INS_PER_IP',
        request.ip,
      );
      return signInWithCode(dependencies, request.body);
    },
  );

  app.delete(
    '/auth/session',
    {
      schema: {
        summary: 'Revoke the bearer token',
        response: {204: z.undefined()},
      },
    },
    async (request, reply) => {
      await revokeSession(dependencies, request.sessionTokenHash);
      return reply.status(204).send();
    },
  );
}
