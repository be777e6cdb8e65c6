import { useTranslation } from "react-i18next";
import { View } from "react-native";
import themedStyles from "../../assets/theme/themedStyles";
import AppText from "../common/AppText";
import Logo from "../common/Logo";
import Screen from "../common/Screen";

/** The page behind all that comes before the schedule: the logo, a title and one narrow column. */
export default function WelcomePage({ title, text, children }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Screen contentStyle={styles.page}>
      <View style={styles.column}>
        <View style={styles.brand}>
          <Logo />
          <AppText role="heading" variant={title ? "hero" : "display"} align="center">
            {title ?? t("appName")}
          </AppText>
          {text ? (
            <AppText tone="muted" align="center" aria-live="polite">
              {text}
            </AppText>
          ) : null}
        </View>
        {children}
      </View>
    </Screen>
  );
}

const useStyles = themedStyles(({ space }) => ({
  page: { justifyContent: "center", alignItems: "center" },
  column: { width: "100%", maxWidth: 400, gap: space.gutter, paddingHorizontal: space.sm },
  brand: { alignItems: "center", gap: space.sm, marginBottom: space.sm },
}));
