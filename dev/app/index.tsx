import '@expo/metro-runtime';

import {registerRootComponent} from 'expo';
import {Platform} from 'react-native';

import {createDeviceAdapters} from '@/adapters/deviceAdapters';

import {createBrowserAdapters} from './browser/browserAdapters';
import {getDevApiUrl} from './devApiUrl';
import DevRoot from './DevRoot';

const deviceAdapters = createDeviceAdapters(getDevApiUrl());
const adapters =
  Platform.OS === 'web'
    ? {...deviceAdapters, ...createBrowserAdapters()}
    : deviceAdapters;

registerRootComponent(() => <DevRoot adapters={adapters} />);
