import {act, fireEvent, screen} from '@testing-library/react-native';
import {Linking, Platform} from 'react-native';

import {STORES} from '@/constants/plans';

import {failFirstRequests} from '../support/faultProxy';
import {
  adapters,
  api,
  expectText,
  network,
  pressButton,
  renderApp,
  setAppState,
} from '../support/renderApp';

async function openPlans(path = '/plans') {
  await renderApp(await api.createUser(), path);
}

async function openPlansAsSubscriber(platform: string) {
  const session = await api.createUser();
  const user = await api.sendRequest(session, 'POST', '/billing/verify', {
    platform,
    receipt: `fake.premium_monthly.${session.user.id}.${Date.now()}`,
  });
  await renderApp({...session, user}, '/plans');
}

it("shows the store's annual price and its discount", async () => {
  await openPlans();

  await expectText('$39.99 a year');
  await expectText('Annual · save 33%');
});

it('buys the selected tier and period', async () => {
  await openPlans();
  fireEvent.press(await screen.findByText('Monthly'));
  fireEvent.press(screen.getByText('Ultra'));

  await pressButton('Continue with Ultra');

  await expectText('Ultra, billed monthly');
});

it('starts on the tier that the link names', async () => {
  await openPlans('/plans?tier=ultra');

  await expectText('Continue with Ultra');
});

it('updates the allowance in Profile after a purchase', async () => {
  await openPlans('/profile');
  fireEvent.press(await screen.findByText(/^20 of 20 images left/));

  await pressButton('Continue with Premium');
  await pressButton('Done');

  await expectText(/^100 of 100 images left/);
});

it.each([
  ['cancel', 'Cancelled. You weren’t charged.'],
  ['fail', 'The purchase didn’t go through'],
])('explains the outcome of mode=%s', async (mode, expectedText) => {
  await openPlans();
  adapters.store.setMode(mode);

  await pressButton('Continue with Premium');

  await expectText(expectedText);
});

it('starts a pending plan when the store approves it', async () => {
  await openPlans();
  adapters.store.setMode('pending');
  await pressButton('Continue with Premium');
  await expectText('Waiting for the store');

  act(adapters.store.approvePendingPurchase);

  await expectText('Premium, billed yearly');
});

it('sends a lost receipt again on the next foreground', async () => {
  await openPlans();
  network.setFaults(
    route => route === 'POST /billing/verify' && 'lose_request',
  );
  await pressButton('Continue with Premium');
  await expectText('Almost there');
  await setAppState('background');
  network.setOffline(false);

  await setAppState('active');

  await expectText('Premium, billed yearly');
});

it('completes a purchase whose first verification response is lost', async () => {
  await openPlans();
  network.setFaults(failFirstRequests('POST /billing/verify', 'lose_response'));

  await pressButton('Continue with Premium');

  await expectText('Welcome to Premium');
});

it('shows a notice when there is nothing to restore', async () => {
  await openPlans();

  await pressButton('Restore purchases');

  await expectText('Nothing to restore');
});

it('loads the prices on a retry', async () => {
  adapters.store.setMode('unavailable');
  await openPlans();
  await expectText('Couldn’t load prices');
  adapters.store.setMode('succeed');

  await pressButton('Try again');

  await expectText('$39.99 a year');
});

it('opens the subscriptions page of the store that bills the user', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await openPlansAsSubscriber('android');

  await pressButton('Manage subscription');

  expect(openUrl).toHaveBeenCalledWith(STORES.android.subscriptionsUrl);
});

it("does not sell a second plan to the other store's subscriber", async () => {
  await openPlansAsSubscriber(Platform.OS === 'ios' ? 'android' : 'ios');

  await expectText(/Change your plan there/);
  expect(screen.getByLabelText('Continue with Ultra')).toBeDisabled();
});
