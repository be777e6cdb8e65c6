const TOKENS = { default: "text", secondary: "textSecondary", muted: "textMuted" };

/** The colour of text or an icon, named as a shade of text, a colour token or a chip tone. */
export default function toneColor({ colors, tones }, tone) {
  return colors[TOKENS[tone] ?? tone] ?? tones[tone].text;
}
