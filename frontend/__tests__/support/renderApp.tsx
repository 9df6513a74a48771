import {randomUUID} from 'node:crypto';
import {EventEmitter} from 'node:events';
import path from 'node:path';
import {
  act,
  configure,
  fireEvent,
  screen,
  waitFor,
} from '@testing-library/react-native';
import {renderRouter} from 'expo-router/testing-library';
import {AppState, View} from 'react-native';

import RuntimeProvider from '@/components/app/RuntimeProvider';
import {writeStoredSession} from '@/store/storedSession';

import {createFakePush} from '../../../dev/app/fakes/fakePush';
import {createFakeStore} from '../../../dev/app/fakes/fakeStore';
import {createTestApi} from '../../../e2e/support/api';
import {createFakeRecorder} from './fakeRecorder';
import {startFaultProxy} from './faultProxy';
import {createMemoryFiles} from './memoryFiles';
import {createMemoryStorage} from './memoryStorage';

/** Every Jest worker shares this backend, so inject faults through `network`. */
export const api = createTestApi(process.env.TEST_API_URL);

/** The current test's device. */
export let network;
export let adapters;

const deviceEvents = new EventEmitter();

function subscribeToEvent(name: string, listener) {
  deviceEvents.on(name, listener);
  return () => deviceEvents.off(name, listener);
}

function createTestAdapters(apiBaseUrl: string) {
  const recordingFiles = createMemoryFiles();
  const store = createFakeStore();
  const player = {
    startPlayback: jest.fn(),
    pausePlayback: jest.fn(),
    releasePlayer: jest.fn(),
  };
  return {
    apiBaseUrl,
    keyValueStorage: createMemoryStorage(),
    secureStorage: createMemoryStorage(),
    recordingFiles,
    recorder: createFakeRecorder(recordingFiles),
    audioPlayback: {player, createPlayer: jest.fn(async () => player)},
    DatePicker: props => <View testID="date-picker" {...props} />,
    VideoPlayer: props => <View testID="video-player" {...props} />,
    fileSharing: {shareFile: jest.fn(async () => {})},
    store,
    createBilling: store.createBilling,
    push: createFakePush(randomUUID()),
    passkeys: {createCredential: jest.fn(), getAssertion: jest.fn()},
    photoPicker: {pickPhoto: jest.fn(async () => 'cancelled')},
    clearFileCaches: jest.fn(async () => {}),
    createId: randomUUID,
    openSettings: jest.fn(async () => {}),
    subscribeToNetwork: listener => subscribeToEvent('network', listener),
  };
}

configure({asyncUtilTimeout: 30_000});

// The real backend responds outside act(), and Jest has no UI thread or native views.
const TEST_ENVIRONMENT_WARNINGS =
  /not wrapped in act|gesture are worklets|scrollable node handle/;

for (const level of ['warn', 'error']) {
  const logMessage = console[level];
  console[level] = (message, ...values) => {
    if (!TEST_ENVIRONMENT_WARNINGS.test(String(message))) {
      logMessage(message, ...values);
    }
  };
}

beforeEach(async () => {
  network = await startFaultProxy(api.baseUrl);
  adapters = createTestAdapters(network.url);
  jest
    .spyOn(AppState, 'addEventListener')
    .mockImplementation((name, listener) => ({
      remove: subscribeToEvent(name, listener),
    }));
});

afterEach(() => network.stopProxy());

/** Renders the real routes. Without a `session`, the stored one, if any, is used. */
export async function renderApp(session?, initialUrl = '/') {
  if (session) {
    await writeStoredSession(adapters.secureStorage, session);
  }
  renderRouter(path.join(__dirname, '../../app'), {
    initialUrl,
    wrapper: ({children}) => (
      <RuntimeProvider adapters={adapters}>{children}</RuntimeProvider>
    ),
  });
  // renderRouter enables fake timers, which would expire before socket I/O ends.
  jest.useRealTimers();
  await waitFor(() => expect(screen.toJSON()).not.toBeNull(), {
    timeout: 200_000,
  });
}

export async function restartApp() {
  screen.unmount();
  await renderApp();
}

export function setAppState(appState: 'active' | 'background') {
  return act(async () => deviceEvents.emit('change', appState));
}

export function setOffline(isOffline: boolean) {
  network.setOffline(isOffline);
  return act(async () => deviceEvents.emit('network'));
}

export async function pressButton(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('button', {name, disabled: false}));
}

export async function pressTab(name: string) {
  fireEvent.press(await screen.findByRole('tab', {name}));
}

export async function typeText(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function expectText(text: string | RegExp) {
  expect(await screen.findByText(text)).toBeTruthy();
}

export function expectNoText(text: string | RegExp) {
  return waitFor(() => expect(screen.queryAllByText(text).length).toBe(0));
}
