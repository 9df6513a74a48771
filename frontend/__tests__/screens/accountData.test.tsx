import {screen, waitFor} from '@testing-library/react-native';

import {
  adapters,
  api,
  expectText,
  network,
  pressButton,
  renderApp,
  setAppState,
  setOffline,
  typeText,
} from '../support/renderApp';

const UNSYNCED_BODY = 'A dream that exists on this phone only.';

let session;

beforeEach(async () => {
  session = await api.createUser();
  network.setFaults(route => route.startsWith('POST') && 'lose_request');
});

async function startDraft() {
  await renderApp(session);
  await pressButton('New Dream');
  await typeText('Your dream', UNSYNCED_BODY);
}

async function restartOnDataScreen() {
  screen.unmount();
  await renderApp(session, '/settings/data');
}

async function exportData() {
  const {shareFile} = adapters.fileSharing;
  await pressButton('Export my data');
  await waitFor(() => expect(shareFile).toHaveBeenCalled());
  return JSON.parse(shareFile.mock.lastCall[0].content);
}

async function confirmDeletion() {
  await pressButton('Delete my account');
  await pressButton('Delete everything');
}

describe('export', () => {
  it('has both synced and unsynced dreams', async () => {
    const {id} = await api.createDream(session);
    await startDraft();
    await pressButton('Save dream');
    await screen.findByLabelText('Back');
    await restartOnDataScreen();

    expect(await exportData()).toMatchObject({
      dreams: [{id}],
      unsyncedDreams: [{body: UNSYNCED_BODY, isDraft: false}],
    });
  });

  it('has an unfinished draft', async () => {
    await startDraft();
    await restartOnDataScreen();

    expect((await exportData()).unsyncedDreams).toMatchObject([
      {body: UNSYNCED_BODY, isDraft: true},
    ]);
  });

  it('shares nothing while offline', async () => {
    await renderApp(session, '/settings/data');
    await setOffline(true);

    await pressButton('Export my data');

    await expectText('Can’t reach Moonwake');
    expect(adapters.fileSharing.shareFile).not.toHaveBeenCalled();
  });
});

describe('deletion', () => {
  it('erases the session, unsynced text and audio from the device', async () => {
    await startDraft();
    await pressButton('Start recording');
    await pressButton('Done, stop recording');
    await screen.findByLabelText('Play recording 1');
    await restartOnDataScreen();

    await confirmDeletion();

    await expectText('Your account has been deleted.');
    expect([...adapters.keyValueStorage.values.keys()].join()).not.toContain(
      session.user.id,
    );
    expect(adapters.recordingFiles.documents.size).toBe(0);
    expect(adapters.secureStorage.values.size).toBe(0);
  });

  it('completes when a concurrent request gets a 401 first', async () => {
    await renderApp(session, '/settings/data');
    async function refreshDuringDeletion() {
      const responseSent = new Promise(resolve =>
        network.setFaults(
          route => route === 'GET /me' && {onResponse: resolve},
        ),
      );
      await setAppState('active');
      await responseSent;
    }
    network.setFaults(
      route => route === 'DELETE /me' && {onResponse: refreshDuringDeletion},
    );

    await confirmDeletion();

    await expectText('Your account has been deleted.');
  });

  it('erases the device data on the 401 that follows a lost response', async () => {
    await startDraft();
    await restartOnDataScreen();
    network.setFaults(route => route === 'DELETE /me' && 'lose_response');
    await confirmDeletion();
    await waitFor(() => expect(network.routes).toContain('DELETE /me'));
    await network.waitForActiveRequests();

    await setAppState('active');

    await waitFor(() =>
      expect([...adapters.keyValueStorage.values.keys()].join()).not.toContain(
        session.user.id,
      ),
    );
  });

  it('stays signed in when the request fails', async () => {
    await renderApp(session, '/settings/data');
    await setOffline(true);

    await confirmDeletion();

    await expectText('Can’t reach Moonwake');
    expect(adapters.secureStorage.values.size).toBe(1);
  });
});
