import {requireNativeModule} from 'expo';
import {Platform} from 'react-native';

import {createDeviceBilling} from '@/adapters/billing/deviceBilling';
import {createStoreBilling} from '@/adapters/billing/storeBilling';

jest.mock('expo', () => ({requireNativeModule: jest.fn()}));

const PURCHASE = {
  id: '1',
  productId: 'premium_monthly',
  receipt: 'receipt-1',
  isPending: false,
};
const OTHER_PURCHASE = {...PURCHASE, id: '2', receipt: 'receipt-2'};

let store;
let account;
let billing;

beforeEach(() => {
  store = {
    listPurchases: jest.fn(async () => []),
    requestPurchase: jest.fn(async () => ({
      status: 'completed',
      purchases: [PURCHASE],
    })),
    finishPurchase: jest.fn(),
    syncPurchases: jest.fn(async () => true),
  };
  account = {
    id: 'user-1',
    verifyReceipt: jest.fn(),
    fetchEntitlement: jest.fn(async () => ({planId: 'premium_monthly'})),
  };
  requireNativeModule.mockReturnValue(store);
  billing = createDeviceBilling(account);
});

it('gives the store the account id', async () => {
  await billing.purchase('premium_monthly');

  expect(store.requestPurchase).toHaveBeenCalledWith({
    productId: 'premium_monthly',
    accountId: 'user-1',
  });
});

it('verifies and finishes a purchase', async () => {
  expect(await billing.purchase('premium_monthly')).toBe('purchased');

  expect(account.verifyReceipt).toHaveBeenCalledWith({
    platform: Platform.OS,
    receipt: 'receipt-1',
  });
  expect(store.finishPurchase).toHaveBeenCalledWith('1');
});

it('leaves a purchase unfinished when verification fails', async () => {
  account.verifyReceipt.mockRejectedValue(new Error('Injected failure'));

  await expect(billing.purchase('premium_monthly')).rejects.toThrow();

  expect(store.finishPurchase).not.toHaveBeenCalled();
});

it.each(['cancelled', 'pending'])(
  "returns the store's status=%s",
  async status => {
    store.requestPurchase.mockResolvedValue({status});

    expect(await billing.purchase('premium_monthly')).toBe(status);
  },
);

it('sends an unpaid purchase to the server and reports it as pending', async () => {
  store.requestPurchase.mockResolvedValue({
    status: 'completed',
    purchases: [{...PURCHASE, isPending: true}],
  });

  expect(await billing.purchase('premium_monthly')).toBe('pending');
  expect(account.verifyReceipt).toHaveBeenCalledTimes(1);
});

it('reports a change that starts at renewal as scheduled', async () => {
  expect(await billing.purchase('premium_annual')).toBe('scheduled');
});

it.each([
  ['premium_monthly', 'ultra_monthly', false],
  ['premium_monthly', 'premium_annual', true],
  ['ultra_monthly', 'premium_annual', true],
])(
  'replaces %s with %s on Google Play with isDeferred=%s',
  async (productId, planId, isDeferred) => {
    const {listPurchases, requestPurchase} = store;
    listPurchases.mockResolvedValue([{...PURCHASE, productId}]);

    await createStoreBilling(
      {listPurchases, requestPurchase},
      'android',
      account,
    ).purchase(planId);

    expect(requestPurchase.mock.lastCall[0].replacement).toEqual({
      productId,
      receipt: 'receipt-1',
      isDeferred,
    });
  },
);

it("does not replace another account's plan on Google Play", async () => {
  store.listPurchases.mockResolvedValue([PURCHASE]);
  account.verifyReceipt.mockRejectedValue(new Error('purchase_in_use'));

  await expect(
    createStoreBilling(store, 'android', account).purchase('ultra_monthly'),
  ).rejects.toThrow('purchase_in_use');
  expect(store.requestPurchase).not.toHaveBeenCalled();
});

it("keeps the replaced plan's account id on Google Play", async () => {
  store.listPurchases.mockResolvedValue([
    {...PURCHASE, accountId: 'deleted-user'},
  ]);

  await createStoreBilling(store, 'android', account).purchase('ultra_monthly');

  expect(store.requestPurchase.mock.lastCall[0].accountId).toBe('deleted-user');
});

it('sends a purchase that the store lists twice once', async () => {
  store.listPurchases.mockResolvedValue([PURCHASE, PURCHASE]);

  await billing.restore();

  expect(account.verifyReceipt).toHaveBeenCalledTimes(1);
});

it('reports a cancelled restore', async () => {
  store.syncPurchases.mockResolvedValue(false);

  expect(await billing.restore()).toBe('cancelled');
});

it('finishes the other purchases when one is refused', async () => {
  store.listPurchases.mockResolvedValue([PURCHASE, OTHER_PURCHASE]);
  account.verifyReceipt.mockRejectedValueOnce(new Error('Injected failure'));

  await billing.currentEntitlement();

  expect(store.finishPurchase.mock.calls).toEqual([['2']]);
});

it("returns the server's entitlement when the store is unavailable", async () => {
  store.listPurchases.mockRejectedValue(new Error('Injected failure'));

  expect(await billing.currentEntitlement()).toEqual({
    planId: 'premium_monthly',
  });
});
