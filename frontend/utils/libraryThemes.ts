import {DarkTheme, DefaultTheme} from 'expo-router';
import {
  configureFonts,
  MD3DarkTheme,
  MD3LightTheme,
  type MD3Theme,
} from 'react-native-paper';

import {COLORS, type ColorScheme} from '@/constants/colors';
import {FONT_FAMILIES} from '@/constants/typography';

/** Sets every Material role, so that no default colour remains. */
export function createPaperTheme(scheme: ColorScheme): MD3Theme {
  const colors = COLORS[scheme];
  const {primary, onPrimary, surface, surfaceVariant, onSurface} = colors;
  return {
    ...(scheme === 'dark' ? MD3DarkTheme : MD3LightTheme),
    fonts: configureFonts({
      config: {
        fontFamily: FONT_FAMILIES.regular,
        fontWeight: '400',
        letterSpacing: 0,
      },
    }),
    colors: {
      ...colors,
      primaryContainer: surfaceVariant,
      onPrimaryContainer: onSurface,
      secondary: primary,
      onSecondary: onPrimary,
      secondaryContainer: surfaceVariant,
      onSecondaryContainer: onSurface,
      tertiary: primary,
      onTertiary: onPrimary,
      tertiaryContainer: surfaceVariant,
      onTertiaryContainer: onSurface,
      onError: onPrimary,
      errorContainer: surface,
      onErrorContainer: colors.error,
      onBackground: onSurface,
      inversePrimary: colors.inverseOnSurface,
      surfaceDisabled: colors.outlineVariant,
      onSurfaceDisabled: colors.onSurfaceVariant,
      shadow: COLORS.dark.background,
      scrim: COLORS.dark.background,
      elevation: {
        level0: 'transparent',
        level1: surface,
        level2: surface,
        level3: surface,
        level4: surface,
        level5: surface,
      },
    },
  };
}

export function createNavigationTheme(
  scheme: ColorScheme,
): typeof DefaultTheme {
  const colors = COLORS[scheme];
  return {
    ...(scheme === 'dark' ? DarkTheme : DefaultTheme),
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.background,
      text: colors.onSurface,
      border: colors.outlineVariant,
      notification: colors.error,
    },
  };
}
