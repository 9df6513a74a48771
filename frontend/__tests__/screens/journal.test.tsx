import {act, fireEvent, screen} from '@testing-library/react-native';
import {subMonths} from 'date-fns/subMonths';

import {
  formatIsoDate,
  formatLongDate,
  getLastNightDate,
  parseIsoDate,
} from '@/utils/dates';

import {createErrorFault} from '../support/faultProxy';
import {
  adapters,
  api,
  expectNoText,
  expectText,
  network,
  pressButton,
  pressTab,
  renderApp,
  restartApp,
  setAppState,
  setOffline,
  typeText,
} from '../support/renderApp';

const LAST_NIGHT = getLastNightDate(new Date());
const PREVIOUS_MONTH_DATE = formatIsoDate(
  subMonths(parseIsoDate(LAST_NIGHT), 1),
);

let session;
let boatDream;

beforeEach(async () => {
  session = await api.createUser();
  boatDream = await api.createDream(session, {
    title: 'Boat',
    dreamDate: LAST_NIGHT,
    mood: 4,
  });
  await api.createDream(session, {
    title: 'Clinic',
    body: 'El médico era un búho.',
    dreamDate: PREVIOUS_MONTH_DATE,
  });
  await renderApp(session);
  await expectText('Clinic');
});

async function editBoatDream(body: string) {
  await pressButton(/Boat/);
  await pressButton('Edit or delete');
  await pressButton('Edit');
  await typeText('Your dream', body);
  await pressButton('Save dream');
  await screen.findByLabelText('Edit or delete');
}

describe('with a pending dream', () => {
  beforeEach(async () => {
    await setOffline(true);
    await editBoatDream('Edited in airplane mode.');
    await pressButton('Back');
    await expectText('Pending sync');
  });

  it('shows the offline notice with the pending count', async () => {
    await expectText('Offline · 1 dream will sync when you’re back');
  });

  it.each([
    ['reconnect', () => setOffline(false)],
    ['foreground', () => setAppState('active')],
    [
      'pull-to-refresh',
      () =>
        act(async () =>
          screen
            .getByTestId('dream-list')
            .props.refreshControl.props.onRefresh(),
        ),
    ],
  ])('syncs on %s', async (_trigger, triggerSync) => {
    // A long Retry-After rules out a retry by timer.
    network.setFaults(() =>
      createErrorFault(429, 'rate_limited', {retryAfterSeconds: 3600}),
    );
    await setAppState('active');
    await expectNoText(/^Offline/);
    network.setOffline(false);

    await triggerSync();

    await expectNoText('Pending sync');
  });
});

it('shows an error instead of an empty journal when storage cannot be read', async () => {
  adapters.keyValueStorage.failureCounts.read = Infinity;

  await restartApp();

  await expectText('Couldn’t read your journal');
  await expectNoText('Log your first dream');
});

it('searches offline and highlights the match', async () => {
  await setOffline(true);
  await pressButton('Search');

  await typeText('Search your dreams', 'medico');

  await expectText('médico');
  await expectNoText('Boat');
});

describe('the calendar', () => {
  beforeEach(async () => {
    await pressTab('Calendar');
    fireEvent(screen.getByTestId('calendar-page'), 'layout', {
      nativeEvent: {layout: {height: 640}},
    });
  });

  it('marks a date with its dream count', () => {
    expect(
      screen.getByLabelText(`${formatLongDate(LAST_NIGHT)}, 1 dream`),
    ).toBeSelected();
  });

  it("shows the previous month's latest dream in the day sheet", async () => {
    await pressButton('Previous month');

    await expectText('Clinic');
    await expectNoText('Boat');
  });
});

describe('Dream Detail', () => {
  it('shows set and unset ratings', async () => {
    await pressButton(/Boat/);

    expect(await screen.findByLabelText('Mood: 4 of 5')).toBeOnTheScreen();
    expect(screen.getByLabelText('Intensity: Not rated')).toBeOnTheScreen();
  });

  it('deletes the dream after confirmation', async () => {
    await pressButton(/Boat/);
    await pressButton('Edit or delete');
    await pressButton('Delete');

    await pressButton('Delete dream');

    await expectText('Clinic');
    await expectNoText('Boat');
  });

  it('shows why the server refused a change', async () => {
    network.setFaults(
      route =>
        route.startsWith('PATCH') &&
        createErrorFault(400, 'validation_failed', {field: 'dreamDate'}),
    );

    await editBoatDream('Edited with a wrong clock.');

    await expectText(/Its date is in the future/);
  });

  it('leads to the copy that holds a conflicting edit', async () => {
    await api.sendRequest(session, 'PATCH', `/dreams/${boatDream.id}`, {
      baseRevision: 1,
      body: 'Edited on another device.',
    });
    await editBoatDream('Edited on this device.');

    await pressButton('Open the copy');

    await expectText('Edited on this device.');
  });
});
