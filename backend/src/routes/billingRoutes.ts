import {
  entitlementResponseSchema,
  receiptRequestSchema,
} from '@moonwake/contracts/billing';
import {userSchema} from '@moonwake/contracts/user';
import {z} from 'zod';

import type {Dependencies} from '../dependencies';
import {findEntitlement} from '../services/billing/entitlements';
import {
  applyAppleNotification,
  redeemReceipt,
} from '../services/billing/receipts';
import {serializeUser} from '../services/users/users';
import {PUBLIC_ROUTE} from './authentication';
import type {App} from './types';

export function registerBillingRoutes(
  app: App,
  dependencies: Dependencies,
): void {
  app.post(
    '/billing/verify',
    {
      schema: {
        summary: 'Verify a store receipt and update the tier',
        body: receiptRequestSchema,
        response: {200: userSchema},
      },
    },
    async request => {
      const user = await redeemReceipt(
        dependencies,
        request.user.id,
        request.body,
      );
      return serializeUser(user, dependencies.getCurrentTime());
    },
  );

  app.get(
    '/billing/entitlement',
    {
      schema: {
        summary: 'Get the purchase that provides the tier',
        response: {200: entitlementResponseSchema},
      },
    },
    async ({user}) => ({
      entitlement: await findEntitlement(
        dependencies.database,
        user.id,
        dependencies.getCurrentTime(),
      ),
    }),
  );

  app.post(
    '/billing/apple/notifications',
    {
      schema: {
        ...PUBLIC_ROUTE,
        summary: 'Receive an App Store Server Notification, version 2',
        body: z.object({signedPayload: z.string()}),
        response: {204: z.undefined()},
      },
    },
    async ({body}, reply) => {
      await applyAppleNotification(dependencies, body.signedPayload);
      return reply.status(204).send();
    },
  );
}
