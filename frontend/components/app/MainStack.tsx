import {Stack} from 'expo-router';
import type {ReactElement} from 'react';

import WelcomeScreen from '@/components/profile/WelcomeScreen';
import {useUser} from '@/hooks/useAccount';

import PlatformListeners from './PlatformListeners';

export default function MainStack(): ReactElement {
  const {displayName, country} = useUser();
  if (!displayName || !country) {
    return <WelcomeScreen />;
  }
  return (
    <>
      <Stack screenOptions={{headerShown: false}}>
        <Stack.Screen name="(tabs)" />
        {/* Not a native modal, which would cover dialogs and sheets on iOS. */}
        <Stack.Screen
          name="dream/[id]/edit"
          options={{animation: 'slide_from_bottom', animationDuration: 250}}
        />
        <Stack.Screen name="plans" options={{animation: 'slide_from_bottom'}} />
      </Stack>
      <PlatformListeners />
    </>
  );
}
