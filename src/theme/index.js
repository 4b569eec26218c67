import { DarkTheme, DefaultTheme } from '@react-navigation/native';
import { createContext, use } from 'react';
import { configureFonts, MD3DarkTheme, MD3LightTheme } from 'react-native-paper';

import { createColors, DEFAULT_BRAND_COLOR } from './colors';
import { fonts } from './tokens';

export { fonts, radii, spacing, textStyles, TOUCH_TARGET_SIZE } from './tokens';

function createPaperTheme(colors, isDark) {
  const base = isDark ? MD3DarkTheme : MD3LightTheme;
  return {
    ...base,
    fonts: configureFonts({ config: { fontFamily: fonts.medium, fontWeight: 'normal' } }),
    colors: {
      ...base.colors,
      primary: colors.primary,
      onPrimary: colors.onPrimary,
      background: colors.background,
      surface: colors.surface,
      onSurface: colors.text,
      onSurfaceVariant: colors.secondary,
      surfaceVariant: colors.track,
      outline: colors.borderStrong,
      error: colors.danger,
      backdrop: colors.backdrop,
      inverseSurface: colors.text,
      inverseOnSurface: colors.surface,
      inversePrimary: colors.accentSoft,
      elevation: Object.fromEntries(
        Object.keys(base.colors.elevation).map((level) => [level, colors.surface]),
      ),
    },
  };
}

function createNavigationTheme(colors, isDark) {
  const createFont = (fontFamily) => ({ fontFamily, fontWeight: 'normal' });
  return {
    ...(isDark ? DarkTheme : DefaultTheme),
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.surface,
      text: colors.text,
      border: colors.border,
      notification: colors.action,
    },
    fonts: {
      regular: createFont(fonts.regular),
      medium: createFont(fonts.medium),
      bold: createFont(fonts.semiBold),
      heavy: createFont(fonts.bold),
    },
  };
}

export function createTheme(brandColor = DEFAULT_BRAND_COLOR, isDark = false) {
  const colors = createColors(brandColor, isDark);
  return {
    isDark,
    colors,
    shadows: { card: `0 4px 14px ${colors.shadow}`, raised: `0 -4px 20px ${colors.shadow}` },
    paperTheme: createPaperTheme(colors, isDark),
    navigationTheme: createNavigationTheme(colors, isDark),
  };
}

export const ThemeContext = createContext(createTheme());

export function useTheme() {
  return use(ThemeContext);
}
