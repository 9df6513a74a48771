import {registerRootComponent} from 'expo';

import {readApiBaseUrl} from '@/adapters/apiBaseUrl';
import {createDeviceAdapters} from '@/adapters/deviceAdapters';
import AppRoot from '@/AppRoot';

const adapters = createDeviceAdapters(readApiBaseUrl());

registerRootComponent(() => <AppRoot adapters={adapters} />);
