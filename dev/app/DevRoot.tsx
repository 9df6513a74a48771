import {reloadAppAsync} from 'expo';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import type {Adapters} from '@/adapters/types';
import AppRoot from '@/AppRoot';
import {writeStoredSession} from '@/store/storedSession';

import {TEST_LOGINS} from '../server/testLogins';
import {createDevSession} from './createDevSession';
import DevPanel, {type DevSection} from './DevPanel';

type Props = {adapters: Adapters; fakeSections: DevSection[]};

export default function DevRoot({adapters, fakeSections}: Props): ReactElement {
  async function signInAs(email: string): Promise<void> {
    await writeStoredSession(
      adapters.secureStorage,
      await createDevSession(adapters.apiBaseUrl, email),
    );
    await reloadAppAsync();
  }

  const sections: DevSection[] = [
    {
      title: 'Sign in as',
      actions: TEST_LOGINS.map(({email, description}) => ({
        label: `${description} · ${email}`,
        performAction: () => signInAs(email),
      })),
    },
    ...fakeSections,
  ];

  return (
    <View style={{flex: 1}}>
      <AppRoot adapters={adapters} />
      <DevPanel sections={sections} />
    </View>
  );
}
