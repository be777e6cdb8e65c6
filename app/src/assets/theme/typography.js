import { Platform } from "react-native";

// The browser draws text before the font file arrives, so it needs something to fall back on.
const family = (name) => (Platform.OS === "web" ? `${name}, system-ui, sans-serif` : name);

// Each weight is its own family: Android cannot pick a weight within a font loaded at run time.
export const fonts = {
  regular: family("Inter_400Regular"),
  semibold: family("Inter_600SemiBold"),
  bold: family("Inter_700Bold"),
  heavy: family("Inter_800ExtraBold"),
};

const style = (fontFamily, fontSize, lineHeight) => ({ fontFamily, fontSize, lineHeight });

export const type = {
  display: style(fonts.heavy, 30, 36),
  hero: style(fonts.heavy, 20, 26),
  header: style(fonts.bold, 17, 22),
  title: style(fonts.bold, 15, 20),
  body: style(fonts.regular, 14, 20),
  label: style(fonts.semibold, 13, 18),
  caption: style(fonts.regular, 12, 16),
  chip: style(fonts.bold, 12, 16),
  // Safari zooms the page when a field with smaller text takes the focus.
  input: { fontFamily: fonts.regular, fontSize: 16 },
};
