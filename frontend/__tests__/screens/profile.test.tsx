import {fireEvent, screen} from '@testing-library/react-native';

import {COLORS} from '@/constants/colors';

import {
  api,
  expectText,
  pressButton,
  pressTab,
  renderApp,
  restartApp,
  setOffline,
  typeText,
} from '../support/renderApp';

beforeEach(async () => renderApp(await api.createUser(), '/profile'));

it('shows a changed display name', async () => {
  await pressButton('Name and country');
  await typeText('Display name', 'earlybird');

  await pressButton('Save');

  await expectText('earlybird.');
});

it('keeps the dark appearance after a restart', async () => {
  await pressButton('Appearance, System');
  fireEvent.press(await screen.findByRole('radio', {name: 'Dark'}));

  await restartApp();

  expect(await screen.findByText('Log your first dream')).toHaveStyle({
    color: COLORS.dark.onSurface,
  });
});

it("changes the dream language from the device's to detection", async () => {
  await pressButton('Dream language, Portuguese');

  fireEvent.press(
    await screen.findByRole('radio', {name: 'Detect automatically'}),
  );

  expect(
    await screen.findByLabelText('Dream language, Automatic'),
  ).toBeOnTheScreen();
});

it('signs out while offline', async () => {
  await setOffline(true);
  await pressButton('Sign out');

  await pressButton('Yes, sign out');

  await expectText('Send me a code');
});

it('warns with the count of unsynced dreams before sign-out', async () => {
  await setOffline(true);
  await pressButton('New Dream');
  await typeText('Your dream', 'A dream that has not synced.');
  await pressButton('Save dream');
  await pressButton('Back');
  await pressTab('Profile');

  await pressButton('Sign out');

  await expectText(/^1 dream hasn’t synced yet/);
});
