import '@expo/metro-runtime';

import {registerRootComponent} from 'expo';
import {Platform} from 'react-native';

import {createDeviceAdapters} from '@/adapters/deviceAdapters';

import {createBrowserAdapters} from './browser/browserAdapters';
import {getDevApiUrl} from './devApiUrl';
import DevRoot from './DevRoot';
import {createFakePush} from './fakes/fakePush';
import {createBillingSection, createPushSection} from './fakes/fakeSections';
import {createFakeStore} from './fakes/fakeStore';

const deviceAdapters = createDeviceAdapters(getDevApiUrl());
const fakeStore = createFakeStore();
const fakePush = createFakePush(`fake-${Date.now()}`);
const adapters = {
  ...deviceAdapters,
  ...(Platform.OS === 'web' ? createBrowserAdapters() : {}),
  createBilling: fakeStore.createBilling,
  push: fakePush,
};
const fakeSections = [
  createBillingSection(fakeStore),
  createPushSection(fakePush, adapters),
];

registerRootComponent(() => (
  <DevRoot adapters={adapters} fakeSections={fakeSections} />
));
