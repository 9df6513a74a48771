import {
  adapters,
  api,
  expectText,
  pressButton,
  renderApp,
  setOffline,
} from '../support/renderApp';

it('suggests a code when the phone has no passkey', async () => {
  adapters.passkeys.getAssertion.mockRejectedValue(new Error('NoCredentials'));
  await renderApp();

  await pressButton('Sign in with a passkey');

  await expectText('No passkey worked');
});

it('offers a retry when the server is unreachable', async () => {
  await renderApp();
  await setOffline(true);

  await pressButton('Sign in with a passkey');

  await expectText('Can’t reach Moonwake');
});

it('explains a passkey that the phone refused to create', async () => {
  adapters.passkeys.createCredential.mockRejectedValue(
    new Error('InvalidStateError'),
  );
  await renderApp(await api.createUser(), '/settings/passkeys');

  await pressButton('Add a passkey');

  await expectText('Couldn’t add a passkey');
});
