import {fireEvent, screen} from '@testing-library/react-native';
import {subDays} from 'date-fns/subDays';

import {formatIsoDate} from '@/utils/dates';

import {
  api,
  expectText,
  pressTab,
  renderApp,
  restartApp,
  setOffline,
} from '../support/renderApp';
import {pressLabel} from '../support/screenActions';

async function renderJournal(agesInDays: number[]) {
  const session = await api.createUser();
  for (const ageDays of agesInDays) {
    await api.createDream(session, {
      dreamDate: formatIsoDate(subDays(new Date(), ageDays)),
      mood: ageDays > 30 ? 1 : 5,
      tags: ['lucid'],
    });
  }
  await renderApp(session);
  await screen.findByTestId('dream-list');
}

it('asks for more dreams when there are fewer than three', async () => {
  await renderJournal([1, 2]);

  await pressTab('Insights');

  await expectText('Log a few more dreams to see patterns.');
});

it('shows the charts after an offline start', async () => {
  await renderJournal([1, 2, 3]);
  await setOffline(true);
  await restartApp();

  await pressTab('Insights');

  expect(await screen.findByLabelText(/^Mood: average 5.0/)).toBeOnTheScreen();
});

it('includes older dreams in the 90-day range', async () => {
  await renderJournal([1, 2, 3, 60]);
  await pressTab('Insights');

  fireEvent.press(screen.getByText('90 days'));

  expect(await screen.findByLabelText(/^Mood: average 4.0/)).toBeOnTheScreen();
});

it('searches the journal for a tapped tag', async () => {
  await renderJournal([1, 2, 3]);
  await pressTab('Insights');

  await pressLabel('lucid, 3 dreams');

  expect(await screen.findByLabelText('Search your dreams')).toHaveDisplayValue(
    '#lucid',
  );
});
