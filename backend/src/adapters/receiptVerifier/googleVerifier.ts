import {createGoogleClient, type ServiceAccount} from '../google/googleClient';
import {convertSubscription, subscriptionSchema} from './googleSubscription';
import {InvalidReceiptError, type GoogleVerifier} from './types';

const OAUTH_SCOPE = 'https://www.googleapis.com/auth/androidpublisher';
const INVALID_TOKEN_STATUSES = [400, 404, 410];

type Options = {
  baseUrl: string;
  serviceAccount: ServiceAccount;
  packageName: string;
  canAcceptTestPurchases: boolean;
};

function assertSuccessStatus(status: number): void {
  if (status >= 300) {
    throw new Error(`Play Developer API responded with status=${status}`);
  }
}

export function createGoogleVerifier({
  baseUrl,
  serviceAccount,
  packageName,
  canAcceptTestPurchases,
}: Options): GoogleVerifier {
  const client = createGoogleClient(
    `${baseUrl}/androidpublisher/v3/applications/${packageName}/purchases`,
    serviceAccount,
    OAUTH_SCOPE,
  );

  return {
    async verifyReceipt(purchaseToken, now) {
      const {status, data} = await client.get<unknown>(
        `/subscriptionsv2/tokens/${encodeURIComponent(purchaseToken)}`,
      );
      if (INVALID_TOKEN_STATUSES.includes(status)) {
        throw new InvalidReceiptError(
          `Google Play refused the purchase token with status=${status}`,
        );
      }
      assertSuccessStatus(status);
      const subscription = subscriptionSchema.parse(data);
      if (subscription.testPurchase && !canAcceptTestPurchases) {
        throw new InvalidReceiptError('Test purchases are not accepted');
      }
      return convertSubscription(subscription, purchaseToken, now);
    },

    async acknowledgePurchase({id, planId}) {
      const {status} = await client.post(
        `/subscriptions/${planId}/tokens/${encodeURIComponent(id)}:acknowledge`,
        {},
      );
      assertSuccessStatus(status);
    },
  };
}
