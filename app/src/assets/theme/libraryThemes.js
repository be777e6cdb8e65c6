import { DarkTheme, DefaultTheme } from "@react-navigation/native";
import { configureFonts, MD3DarkTheme, MD3LightTheme } from "react-native-paper";

export function toPaperTheme({ isDark, colors, fonts }) {
  const base = isDark ? MD3DarkTheme : MD3LightTheme;
  return {
    ...base,
    fonts: configureFonts({ config: { fontFamily: fonts.regular, letterSpacing: 0 } }),
    colors: {
      ...base.colors,
      primary: colors.accent,
      onPrimary: colors.onAccent,
      primaryContainer: colors.accentSoft,
      onPrimaryContainer: colors.onAccentSoft,
      background: colors.page,
      surface: colors.card,
      surfaceVariant: colors.track,
      onSurface: colors.text,
      onSurfaceVariant: colors.textSecondary,
      outline: colors.controlBorder,
      outlineVariant: colors.border,
      error: colors.danger,
      backdrop: colors.scrim,
    },
  };
}

export function toNavigationTheme({ isDark, colors }) {
  return {
    ...(isDark ? DarkTheme : DefaultTheme),
    colors: {
      primary: colors.accent,
      background: colors.page,
      card: colors.card,
      text: colors.text,
      border: colors.border,
      notification: colors.danger,
    },
  };
}
