import {StatusBar} from 'expo-status-bar';
import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {Portal, ThemeProvider} from 'react-native-paper';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import FullScreenModal from '@/components/common/FullScreenModal';
import {ColorSchemeContext} from '@/hooks/useTheme';
import {createPaperTheme} from '@/utils/libraryThemes';

const PAPER_THEME = createPaperTheme('dark');

type Props = {children: ReactNode; onDismiss: () => void};

/** A full-screen modal that is dark in both schemes. */
export default function DarkModal({children, onDismiss}: Props): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <ColorSchemeContext value="dark">
      <ThemeProvider theme={PAPER_THEME}>
        <FullScreenModal onDismiss={onDismiss}>
          <StatusBar style="light" />
          {/* A native modal is outside the app's gesture root and portal host. */}
          <GestureHandlerRootView>
            <Portal.Host>
              <View
                className="flex-1 bg-background"
                style={{paddingTop: insets.top, paddingBottom: insets.bottom}}
              >
                {children}
              </View>
            </Portal.Host>
          </GestureHandlerRootView>
        </FullScreenModal>
      </ThemeProvider>
    </ColorSchemeContext>
  );
}
