import {fireEvent, screen, waitFor} from '@testing-library/react-native';

import {createEmail} from '../../../e2e/support/api';
import {
  api,
  expectText,
  network,
  pressButton,
  renderApp,
  typeText,
} from '../support/renderApp';

async function submitEmail(email = createEmail()) {
  await renderApp();
  await typeText('E-mail', email);
  await pressButton('Send me a code');
  return email;
}

async function openCodeScreen() {
  const email = await submitEmail();
  await expectText('Check your e-mail');
  return email;
}

describe('sign-in', () => {
  it('explains an invalid address beside the field', async () => {
    await submitEmail('moon');

    await expectText('Enter an address like you@example.com.');
  });

  it('offers a retry when the server is unreachable', async () => {
    network.setOffline(true);
    await submitEmail();
    await expectText('Can’t reach Moonwake');
    network.setOffline(false);

    await pressButton('Try again');

    await expectText('Check your e-mail');
  });

  it('submits a pasted code that contains a space', async () => {
    const code = await api.readSignInCode(await openCodeScreen());

    await typeText('Code', `${code.slice(0, 3)} ${code.slice(3)}`);

    await expectText('What should we call you?');
  });

  it('reports a refused code', async () => {
    const code = await api.readSignInCode(await openCodeScreen());

    await typeText('Code', code === '000000' ? '000001' : '000000');

    await expectText('Code invalid or expired');
  });

  it('sends a new code on request', async () => {
    await openCodeScreen();

    await pressButton('Send a new code');

    await expectText('A new code is on its way.');
  });

  it('returns to sign-in when the session was revoked', async () => {
    const session = await api.createUser();
    await api.sendRequest(session, 'DELETE', '/auth/session');

    await renderApp(session);

    await expectText('Please sign in again');
  });
});

describe('first run', () => {
  let session;

  beforeEach(async () => {
    session = await api.signIn(createEmail());
    await renderApp(session);
  });

  it("preselects the device's region", async () => {
    await expectText('Brazil');
  });

  it('refuses a one-character name', async () => {
    await typeText('Display name', 'A');

    await pressButton('Continue');

    await expectText('Use 2 to 30 characters.');
  });

  it('saves the name and a country found without its accent', async () => {
    await typeText('Display name', 'Ada');
    await pressButton('Country, Brazil');
    await typeText('Search countries', 'reunion');
    fireEvent.press(await screen.findByRole('radio', {name: 'Réunion'}));

    await pressButton('Continue');

    await waitFor(async () =>
      expect(await api.sendRequest(session, 'GET', '/me')).toMatchObject({
        displayName: 'Ada',
        country: 'RE',
      }),
    );
  });
});
