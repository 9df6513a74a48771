import {Inter_400Regular} from '@expo-google-fonts/inter/400Regular';
import {Inter_600SemiBold} from '@expo-google-fonts/inter/600SemiBold';
import {Inter_700Bold} from '@expo-google-fonts/inter/700Bold';
import {Inter_800ExtraBold} from '@expo-google-fonts/inter/800ExtraBold';
import {Inter_900Black} from '@expo-google-fonts/inter/900Black';
import Ionicons from '@expo/vector-icons/Ionicons';
import {loadAsync} from 'expo-font';
import {hideAsync} from 'expo-splash-screen';
import {useEffect, useState} from 'react';

import type {AppRuntime} from '@/store/appRuntime';
import {ignoreError} from '@/utils/ignoreError';

const FONTS = {
  Inter_400Regular,
  Inter_600SemiBold,
  Inter_700Bold,
  Inter_800ExtraBold,
  Inter_900Black,
};

/** Returns true once the local state is read. Nothing here uses the network. */
export function useAppStartup({
  preferencesStore,
  sessionStore,
}: AppRuntime): boolean {
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    // Each step has a usable default, so a failure does not block the app.
    void Promise.allSettled([
      loadAsync(FONTS),
      Ionicons.loadFont(),
      // The sync queue starts with the session and reads the language preference.
      preferencesStore
        .getState()
        .loadPreferences()
        .catch(ignoreError)
        .then(sessionStore.getState().restoreSession),
    ]).then(() => setIsReady(true));
    return () => void sessionStore.getState().account?.closeAccount();
  }, [preferencesStore, sessionStore]);

  useEffect(() => {
    if (isReady) {
      void hideAsync();
    }
  }, [isReady]);

  return isReady;
}
