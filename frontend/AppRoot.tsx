import {ExpoRoot} from 'expo-router';
import {preventAutoHideAsync} from 'expo-splash-screen';
import type {ReactElement} from 'react';

import type {Adapters} from '@/adapters/types';
import RuntimeProvider from '@/components/app/RuntimeProvider';

import './global.css';

void preventAutoHideAsync();

const routeContext = require.context('./app', true, /\.tsx$/);

type Props = {adapters: Adapters};

export default function AppRoot({adapters}: Props): ReactElement {
  return (
    <RuntimeProvider adapters={adapters}>
      <ExpoRoot context={routeContext} />
    </RuntimeProvider>
  );
}
