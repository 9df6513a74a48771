import {sendRequest} from './testServer';

export function submitReceipt(user, platform: string, receipt: string) {
  return sendRequest(user, 'POST', '/billing/verify', {platform, receipt});
}

/** Returns a receipt that only the dev server's verifier accepts. */
export function createFakeReceipt(user, planId = 'premium_monthly') {
  return `fake.${planId}.${user.id}.${Date.now()}`;
}

export async function getTier(user) {
  return (await sendRequest(user, 'GET', '/me')).body.tier;
}
