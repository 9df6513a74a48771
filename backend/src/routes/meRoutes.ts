import {accountExportSchema} from '@moonwake/contracts/accountExport';
import {usageSchema} from '@moonwake/contracts/quotas';
import {updateUserRequestSchema, userSchema} from '@moonwake/contracts/user';
import {z} from 'zod';

import type {Dependencies} from '../dependencies';
import {deleteAccount} from '../services/account/accountDeletion';
import {exportAccount} from '../services/account/accountExport';
import {getUsage} from '../services/quotas/usage';
import {serializeUser, updateUser} from '../services/users/users';
import type {App} from './types';

export function registerMeRoutes(app: App, dependencies: Dependencies): void {
  app.get(
    '/me',
    {schema: {summary: 'Get the signed-in user', response: {200: userSchema}}},
    request => serializeUser(request.user, dependencies.getCurrentTime()),
  );

  app.get(
    '/me/usage',
    {
      schema: {
        summary: "Get this month's usage and limits",
        response: {200: usageSchema},
      },
    },
    request => getUsage(dependencies, request.user),
  );

  app.get(
    '/me/export',
    {
      schema: {
        summary: "Export the user's own data",
        response: {200: accountExportSchema},
      },
    },
    (request, reply) => {
      reply.header('Cache-Control', 'no-store');
      return exportAccount(dependencies, request.user);
    },
  );

  app.delete(
    '/me',
    {schema: {summary: 'Delete the account', response: {204: z.undefined()}}},
    async (request, reply) => {
      await deleteAccount(dependencies, request.user.id);
      return reply.status(204).send();
    },
  );

  app.patch(
    '/me',
    {
      schema: {
        summary: 'Update the profile',
        body: updateUserRequestSchema,
        response: {200: userSchema},
      },
    },
    async request => {
      const user = await updateUser(dependencies, request.user, request.body);
      return serializeUser(user, dependencies.getCurrentTime());
    },
  );
}
