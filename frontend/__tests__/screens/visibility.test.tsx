import {fireEvent, screen, waitFor} from '@testing-library/react-native';

import {createReport, setVisibility} from '../../../e2e/support/social';
import {api, expectText, network, renderApp} from '../support/renderApp';
import {expectLabel, pressLabel, pressText} from '../support/screenActions';

let session, dream;

beforeEach(async () => {
  session = await api.createUser();
  dream = await api.createDream(session);
});

describe('with Friends selected', () => {
  beforeEach(async () => {
    await renderApp(session, `/dream/${dream.id}`);
    await pressLabel('Visibility, Private');
    await pressText('Friends');
  });

  it('says that face images are shared', () =>
    expectText(/including any with your face/));

  it('shares on confirmation', async () => {
    await pressLabel('Share with friends');

    await expectLabel('Visibility, Friends');
  });

  it('needs a connection', async () => {
    network.setOffline(true);

    await pressLabel('Share with friends');

    await expectText('Needs a connection');
  });

  it('warns after a lost response', async () => {
    network.setFaults(
      route => /^(PUT|GET \/dreams\?)/.test(route) && 'lose_response',
    );

    await pressLabel('Share with friends');

    await expectText('We couldn’t confirm your last change');
  });

  it('asks the user to read text from another device first', async () => {
    await api.sendRequest(session, 'PATCH', `/dreams/${dream.id}`, {
      baseRevision: 1,
      title: 'Unseen',
    });

    await pressLabel('Share with friends');

    await expectText('This dream changed on another device');
  });
});

it('withdraws a dream that another device shared after the last pull', async () => {
  await renderApp(session, `/dream/${dream.id}`);
  await pressLabel('Visibility, Private');
  await setVisibility(api, session, dream, 'public');

  fireEvent.press(await screen.findByRole('radio', {name: /^Private/}));
  await pressLabel('Make private');

  await waitFor(async () =>
    expect(await api.listDreams(session)).toMatchObject([
      {visibility: 'private'},
    ]),
  );
});

it('tells the author that a dream is hidden', async () => {
  await setVisibility(api, session, dream, 'public');
  await Promise.all([1, 2, 3].map(() => createReport(api, dream)));

  await renderApp(session, `/dream/${dream.id}`);

  await expectText('Hidden from other people');
});
