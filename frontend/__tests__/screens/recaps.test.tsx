import {screen} from '@testing-library/react-native';

import {
  api,
  expectText,
  network,
  pressButton,
  renderApp,
} from '../support/renderApp';

const RECAP = {
  id: 'march',
  month: '2026-03',
  captions: ['You set sail.'],
  dreamId: null,
  kind: 'recap',
  style: null,
  status: 'ready',
  storageKey: 'key',
  jobId: null,
  error: null,
  createdAt: '2026-04-01T18:00:00.000Z',
};

async function renderRecaps(tier: string, items = []) {
  const session = await api.createUser();
  await api.sendRequest(null, 'PATCH', `/dev/users/${session.user.id}`, {tier});
  network.setFaults(
    route =>
      route === 'GET /recaps' && {status: 200, body: JSON.stringify({items})},
  );
  await renderApp(session, '/recaps');
}

it('leads a lower tier to Ultra', async () => {
  await renderRecaps('free');

  await pressButton('See plans');

  await expectText('Continue with Ultra');
});

it('shows an Ultra user when the first recap arrives', async () => {
  await renderRecaps('ultra');

  await expectText('No recaps yet');
});

it('plays a recap, also after the plan has ended', async () => {
  await renderRecaps('free', [RECAP]);

  await pressButton('Monthly recap, open full screen');

  expect((await screen.findByTestId('video-player')).props.source.uri).toMatch(
    /\/files\/key$/,
  );
});

it.each([
  ['running', 'Joining your dreams into one story…'],
  ['failed', 'Sorry, we couldn’t make this film.'],
])('describes a recap that is %s', async (status, expectedText) => {
  await renderRecaps('ultra', [{...RECAP, status, storageKey: null}]);

  await expectText(expectedText);
});
