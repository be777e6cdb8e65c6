import { radius, size, space } from "./metrics";
import { dark, light } from "./palettes";
import { fonts, type } from "./typography";

const withEventTones = (tones) => ({
  ...tones,
  appointment: tones.info,
  mission_report: tones.violet,
  booking: tones.teal,
  leave: tones.pink,
  hours: tones.indigo,
});

const buildTheme = (scheme, palette) => ({
  ...palette,
  scheme,
  isDark: scheme === "dark",
  tones: withEventTones(palette.tones),
  fonts,
  type,
  space,
  radius,
  size,
});

export default { light: buildTheme("light", light), dark: buildTheme("dark", dark) };
