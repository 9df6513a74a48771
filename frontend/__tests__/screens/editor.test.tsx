import {fireEvent, screen, waitFor} from '@testing-library/react-native';

import {
  adapters,
  api,
  expectText,
  network,
  pressButton,
  renderApp,
  restartApp,
  typeText,
} from '../support/renderApp';

const BODY = 'A paper boat carried me across a sleeping city.';

let session;

beforeEach(async () => {
  session = await api.createUser();
  await renderApp(session);
  await expectText('Log your first dream');
  await pressButton('New Dream');
  await typeText('Your dream', BODY);
});

function expectServerDreams(expectedDreams: object[]) {
  return waitFor(async () =>
    expect(await api.listDreams(session)).toMatchObject(expectedDreams),
  );
}

it('opens Dream Detail while the server does not respond', async () => {
  network.setFaults(() => ({onResponse: () => new Promise(() => {})}));

  await pressButton('Save dream');

  await expectText('Saved on this phone');
});

it('sets a rating that is touched at the middle step', async () => {
  fireEvent(screen.getByLabelText('Mood'), 'slidingComplete', 3);

  await pressButton('Save dream');

  await expectServerDreams([{mood: 3, intensity: null}]);
});

it('clears a rating', async () => {
  fireEvent(screen.getByLabelText('Mood'), 'valueChange', 4);
  await expectText('Pleasant');

  await pressButton('Clear mood');

  expect(screen.getAllByText('Not rated')).toHaveLength(4);
});

it('saves tags that were typed but not submitted', async () => {
  await pressButton('Add tag');
  await typeText('Tags', '#Sea #boat, old house');

  await pressButton('Save dream');

  await expectServerDreams([{tags: ['sea', 'boat', 'old house']}]);
});

it('saves the picked date', async () => {
  await pressButton('Dream date, Last night');
  fireEvent(screen.getByTestId('date-picker'), 'select', '2026-03-01');

  await pressButton('Save dream');

  await expectServerDreams([{dreamDate: '2026-03-01'}]);
});

it('asks for more words when the text is too short', async () => {
  await typeText('Your dream', 'A cat');

  await pressButton('Save dream');

  await expectText('Add a few more words: at least 10 characters.');
});

it('reports a title over the limit without truncating it', async () => {
  await typeText('Title', 'a'.repeat(81));

  await expectText('Keep the title to 80 characters.');
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('a'.repeat(81));
});

it('splits saved text that is over the limit', async () => {
  await typeText('Your dream', 'The corridor went on again. '.repeat(200));
  await pressButton('Save dream');

  await pressButton('Split into two dreams');

  await expectServerDreams([{revision: 1}, {revision: 1}]);
});

it('stays open with the text and shows an error when storage is full', async () => {
  adapters.keyValueStorage.failureCounts.write = Infinity;

  await pressButton('Save dream');

  await expectText('Couldn’t save to this phone');
  expect(screen.getByLabelText('Your dream')).toHaveDisplayValue(BODY);
});

it('lists the draft in Journal when closed before Save', async () => {
  await pressButton('Close');

  await expectText('Draft');
});

it('restores the draft after a restart', async () => {
  await restartApp();
  await expectText('Draft');

  await pressButton('New Dream');

  expect(await screen.findByLabelText('Your dream')).toHaveDisplayValue(BODY);
});

it('keeps a restored draft when another is started', async () => {
  await pressButton('Close');
  await pressButton('New Dream');

  await pressButton('Start another');
  await typeText('Your dream', 'A second dream tonight');
  await pressButton('Close');

  expect(await screen.findAllByText('Draft')).toHaveLength(2);
});

it('discards the draft after confirmation', async () => {
  await pressButton('Discard draft');

  await pressButton('Discard');

  await expectText('Log your first dream');
});
