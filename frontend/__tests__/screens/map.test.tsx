import {screen} from '@testing-library/react-native';

import {
  api,
  expectText,
  network,
  pressTab,
  renderApp,
  restartApp,
} from '../support/renderApp';
import {
  expectLabel,
  pressLabel,
  pressText,
  stubResponse,
} from '../support/screenActions';

const GERMAN_THEMES = [
  'water',
  'chase',
  'school',
  'falling',
  'family',
  'teeth',
];
const STATS = [
  ...GERMAN_THEMES.map((theme, index) => ({
    country: 'DE',
    theme,
    count: 7 - index,
    dreamCount: 20,
  })),
  {country: 'MT', theme: 'teeth', count: 4, dreamCount: 5},
].map(stat => ({...stat, windowEnd: '2026-04-01'}));

async function listRowLabels() {
  const rows = await screen.findAllByLabelText(/, \d+ dreams$/);
  return rows.map(({props}) => props.accessibilityLabel ?? props['aria-label']);
}

describe('with stats', () => {
  beforeEach(async () => {
    stubResponse('GET /map', STATS);
    await renderApp(await api.createUser(), '/map');
  });

  it('ranks the countries by their totals', async () => {
    expect(await listRowLabels()).toEqual([
      'Germany, 20 dreams',
      'Malta, 5 dreams',
    ]);
  });

  it('ranks the countries by the selected theme', async () => {
    await pressText('teeth');

    expect(await listRowLabels()).toEqual([
      'Malta, 4 dreams',
      'Germany, 2 dreams',
    ]);
  });

  it("shows a country's top 5 themes", async () => {
    await pressLabel('Germany, 20 dreams');

    expect((await listRowLabels()).map(label => label.split(',')[0])).toEqual(
      GERMAN_THEMES.slice(0, 5),
    );
  });

  it('shows the last result after an offline restart', async () => {
    await expectLabel('Malta, 5 dreams');
    network.setOffline(true);

    await restartApp();
    await pressTab('Map');

    await expectText('Showing the last map we loaded');
    await expectLabel('Malta, 5 dreams');
  });
});

it('offers a retry when the first load fails', async () => {
  network.setOffline(true);
  await renderApp(await api.createUser(), '/map');
  await expectText('Can’t reach Moonwake');
  stubResponse('GET /map', []);

  await pressText('Try again');

  await expectText('A quiet week so far');
});
