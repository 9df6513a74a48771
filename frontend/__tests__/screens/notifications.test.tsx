import {randomUUID} from 'node:crypto';
import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {router} from 'expo-router';

import {
  adapters,
  api,
  expectText,
  network,
  pressButton,
  renderApp,
  setOffline,
} from '../support/renderApp';

const recapId = randomUUID();
const RECAP_TAP = {event: {type: 'recap_ready', recapId}, isTapped: true};
const RECAP_PATH = `/recaps?id=${recapId}`;

describe('settings', () => {
  async function openSettings() {
    const session = await api.createUser();
    await renderApp(session, '/settings/notifications');
    await screen.findByLabelText('Recap ready');
    return session;
  }

  it('sends the device token only once the user allows notifications', async () => {
    await openSettings();
    expect(network.routes).not.toContain('POST /me/push-token');

    await pressButton('Turn on notifications');

    await waitFor(() =>
      expect(network.routes).toContain('POST /me/push-token'),
    );
  });

  it('links to Settings when permission is denied', async () => {
    adapters.push.setPermission('denied');
    await openSettings();

    await pressButton('Open Settings');

    expect(adapters.openSettings).toHaveBeenCalled();
  });

  it('saves two consecutive changes', async () => {
    const session = await openSettings();

    fireEvent.press(screen.getByLabelText('Recap ready'));
    fireEvent.press(screen.getByLabelText('Friend requests'));

    await waitFor(async () =>
      expect(
        await api.sendRequest(session, 'GET', '/me/notifications'),
      ).toEqual({isRecapReadyEnabled: false, isFriendRequestEnabled: false}),
    );
  });

  it('reverts a change that could not be saved', async () => {
    await openSettings();
    await setOffline(true);

    fireEvent.press(screen.getByLabelText('Recap ready'));

    await expectText('Needs a connection');
    await waitFor(() =>
      expect(screen.getByLabelText('Recap ready')).toBeChecked(),
    );
  });
});

describe('delivery', () => {
  let navigate;

  beforeEach(() => {
    navigate = jest.spyOn(router, 'navigate').mockClear();
  });

  it.each([
    [RECAP_PATH, RECAP_TAP.event],
    ['/friends', {type: 'friend_request'}],
  ])(
    'opens %s for the tap that launched the app',
    async (expectedPath, event) => {
      adapters.push.emitDelivery({event, isTapped: true});

      await renderApp(await api.createUser());

      await waitFor(() => expect(navigate).toHaveBeenCalledWith(expectedPath));
    },
  );

  it('only shows a message for an event that arrives in the foreground', async () => {
    await renderApp(await api.createUser());
    await expectText('Log your first dream');

    act(() => adapters.push.emitDelivery({...RECAP_TAP, isTapped: false}));

    await expectText('Your recap is ready');
    expect(navigate).not.toHaveBeenCalled();
  });

  it('defers a tap during a recording until the dream is saved', async () => {
    await renderApp(await api.createUser());
    fireEvent(await screen.findByLabelText('New Dream'), 'longPress');
    await expectText('Recording');

    act(() => adapters.push.emitDelivery(RECAP_TAP));
    await pressButton('Done, stop recording');
    await screen.findByLabelText('Play recording 1');
    expect(navigate).not.toHaveBeenCalledWith(RECAP_PATH);
    await pressButton('Save dream');

    await waitFor(() => expect(navigate).toHaveBeenCalledWith(RECAP_PATH));
  });

  it('unregisters the device on sign-out', async () => {
    const setEnabled = jest.spyOn(adapters.push, 'setEnabled');
    await renderApp(await api.createUser(), '/profile');

    await pressButton('Sign out');
    await pressButton('Yes, sign out');

    await waitFor(() => expect(setEnabled).toHaveBeenCalledWith(false));
  });
});
