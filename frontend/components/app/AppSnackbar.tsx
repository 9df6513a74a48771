import type {ReactElement} from 'react';
import {Platform} from 'react-native';
import {useKeyboardState} from 'react-native-keyboard-controller';
import {Snackbar} from 'react-native-paper';
import {useStore} from 'zustand';

import {CARD_RADIUS} from '@/constants/layout';
import {useAnnouncement} from '@/hooks/useAnnouncement';
import {useRuntime} from '@/hooks/useRuntime';

/** Clears the tab bar and the footer buttons. */
const BOTTOM_OFFSET = 84;
const DURATION_MS = 4000;

export default function AppSnackbar(): ReactElement | null {
  const {message, hideSnackbar} = useStore(useRuntime().snackbarStore);
  const keyboardHeight = useKeyboardState(state =>
    state.isVisible ? state.height : 0,
  );
  // Paper's Snackbar announces itself on Android only.
  useAnnouncement(Platform.OS === 'ios' ? message : null);
  if (!message) {
    return null;
  }
  return (
    <Snackbar
      key={message}
      visible
      duration={DURATION_MS}
      onDismiss={hideSnackbar}
      wrapperStyle={{bottom: BOTTOM_OFFSET + keyboardHeight}}
      style={{borderRadius: CARD_RADIUS, marginHorizontal: 16}}
    >
      {message}
    </Snackbar>
  );
}
