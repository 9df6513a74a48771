import Ionicons from '@expo/vector-icons/Ionicons';
import {ThemeProvider as NavigationThemeProvider} from 'expo-router';
import {StatusBar} from 'expo-status-bar';
import {setBackgroundColorAsync} from 'expo-system-ui';
import {colorScheme} from 'nativewind';
import {
  useEffect,
  useMemo,
  type ComponentProps,
  type ReactElement,
  type ReactNode,
} from 'react';
import {useColorScheme} from 'react-native';
import {PaperProvider} from 'react-native-paper';

import type {IconName} from '@/components/common/Icon';
import {COLORS} from '@/constants/colors';
import {usePreferences} from '@/hooks/usePreferences';
import {ColorSchemeContext} from '@/hooks/useTheme';
import {createNavigationTheme, createPaperTheme} from '@/utils/libraryThemes';

import ThemeVariables from './ThemeVariables';

const PAPER_SETTINGS: ComponentProps<typeof PaperProvider>['settings'] = {
  icon: ({name, color, size}) => (
    <Ionicons aria-hidden name={name as IconName} color={color} size={size} />
  ),
};

type Props = {children: ReactNode};

export default function ThemeProvider({children}: Props): ReactElement {
  const {appearance} = usePreferences();
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = appearance === 'system' ? systemScheme : appearance;
  const paperTheme = useMemo(() => createPaperTheme(scheme), [scheme]);
  const navigationTheme = useMemo(
    () => createNavigationTheme(scheme),
    [scheme],
  );

  // The keyboard, system dialogs and the root view follow the override too.
  useEffect(() => colorScheme.set(appearance), [appearance]);
  useEffect(
    () => void setBackgroundColorAsync(COLORS[scheme].background),
    [scheme],
  );

  return (
    <ColorSchemeContext value={scheme}>
      <ThemeVariables>
        <PaperProvider theme={paperTheme} settings={PAPER_SETTINGS}>
          <NavigationThemeProvider value={navigationTheme}>
            <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
            {children}
          </NavigationThemeProvider>
        </PaperProvider>
      </ThemeVariables>
    </ColorSchemeContext>
  );
}
