import {Stack} from 'expo-router';
import type {ReactElement} from 'react';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {KeyboardProvider} from 'react-native-keyboard-controller';
import {useStore} from 'zustand';

import AppSnackbar from '@/components/app/AppSnackbar';
import ThemeProvider from '@/components/app/ThemeProvider';
import {useRuntime} from '@/hooks/useRuntime';

export {default as ErrorBoundary} from '@/components/app/CrashScreen';

export default function RootLayout(): ReactElement {
  const isSignedIn = useStore(
    useRuntime().sessionStore,
    state => state.account !== null,
  );
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <ThemeProvider>
          <Stack screenOptions={{headerShown: false, animation: 'fade'}}>
            <Stack.Protected guard={isSignedIn}>
              <Stack.Screen name="(main)" />
            </Stack.Protected>
            <Stack.Protected guard={!isSignedIn}>
              <Stack.Screen name="(auth)" />
            </Stack.Protected>
          </Stack>
          <AppSnackbar />
        </ThemeProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
