import { DarkTheme, DefaultTheme } from "@react-navigation/native";
import { MD3DarkTheme, MD3LightTheme } from "react-native-paper";

import { DARK_COLORS, LIGHT_COLORS, TYPE_SCALE } from "./tokens";

function createFonts(baseFonts) {
  const { fontFamily } = baseFonts.default;
  const variants = Object.entries(TYPE_SCALE).map(
    ([variant, [fontSize, lineHeight, fontWeight, letterSpacing]]) => [
      variant,
      { fontFamily, fontSize, lineHeight, fontWeight, letterSpacing },
    ],
  );
  return { ...baseFonts, ...Object.fromEntries(variants) };
}

/** Sets every Material colour role, so that none of Paper's default palette remains. */
function createPaperTheme(baseTheme, colors) {
  const { surface } = colors;
  return {
    ...baseTheme,
    fonts: createFonts(baseTheme.fonts),
    colors: {
      ...baseTheme.colors,
      ...colors,
      secondary: colors.primary,
      onSecondary: colors.onPrimary,
      secondaryContainer: colors.primaryContainer,
      onSecondaryContainer: colors.onPrimaryContainer,
      tertiary: colors.primary,
      onTertiary: colors.onPrimary,
      tertiaryContainer: colors.primaryContainer,
      onTertiaryContainer: colors.onPrimaryContainer,
      onErrorContainer: colors.error,
      onBackground: colors.onSurface,
      surfaceVariant: colors.outlineVariant,
      elevation: {
        level0: "transparent",
        level1: surface,
        level2: surface,
        level3: surface,
        level4: surface,
        level5: surface,
      },
    },
  };
}

function createNavigationTheme(baseTheme, colors) {
  return {
    ...baseTheme,
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.surface,
      text: colors.onSurface,
      border: colors.outlineVariant,
      notification: colors.error,
    },
  };
}

export const THEMES = {
  light: {
    paper: createPaperTheme(MD3LightTheme, LIGHT_COLORS),
    navigation: createNavigationTheme(DefaultTheme, LIGHT_COLORS),
  },
  dark: {
    paper: createPaperTheme(MD3DarkTheme, DARK_COLORS),
    navigation: createNavigationTheme(DarkTheme, DARK_COLORS),
  },
};

/** Returns the foreground and background of a status tone. */
export function getToneColors(colors, tone) {
  const [color, backgroundColor] = {
    neutral: [colors.onSurfaceVariant, colors.background],
    info: [colors.onPrimaryContainer, colors.primaryContainer],
    success: [colors.success, colors.successContainer],
    warning: [colors.warning, colors.warningContainer],
    error: [colors.error, colors.errorContainer],
  }[tone];
  return { color, backgroundColor };
}
