import { LinearGradient } from "expo-linear-gradient";
import { View } from "react-native";
import themedStyles from "../../assets/theme/themedStyles";
import useTheme from "../../assets/theme/useTheme";
import AppText from "./AppText";

const TOP_LEFT = { x: 0, y: 0 };
const BOTTOM_RIGHT = { x: 1, y: 1 };

/** The one gradient block of a screen. Text inside takes `tone="onHero"`, buttons `variant="onHero"`. */
export default function Hero({ eyebrow, title, subtitle, right, style, children }) {
  const { heroGradient } = useTheme();
  const styles = useStyles();
  return (
    <LinearGradient colors={heroGradient} start={TOP_LEFT} end={BOTTOM_RIGHT} style={[styles.hero, style]}>
      {title ? (
        <View style={styles.top}>
          <View style={styles.texts}>
            {eyebrow ? (
              <AppText variant="label" tone="onHero">
                {eyebrow}
              </AppText>
            ) : null}
            <AppText variant="hero" tone="onHero">
              {title}
            </AppText>
            {subtitle ? <AppText tone="onHero">{subtitle}</AppText> : null}
          </View>
          {right}
        </View>
      ) : null}
      {children}
    </LinearGradient>
  );
}

const useStyles = themedStyles(({ radius, space }) => ({
  hero: { borderRadius: radius.hero, padding: space.lg, gap: space.md },
  top: { flexDirection: "row", alignItems: "flex-start", gap: space.md },
  texts: { flex: 1, gap: 2 },
}));
