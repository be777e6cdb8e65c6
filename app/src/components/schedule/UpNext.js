import { useTranslation } from "react-i18next";
import { View } from "react-native";
import themedStyles from "../../assets/theme/themedStyles";
import Hero from "../common/Hero";
import UpNextRow from "./UpNextRow";

/** The Now and Next event cards. `compact` is a strip with room for one of them. */
export default function UpNext({ current, next, compact }) {
  const { t } = useTranslation("schedule");
  const styles = useStyles();
  if (!current && !next) return null;
  const showsCurrent = current && !(compact && next);
  return (
    <Hero style={compact && styles.strip}>
      {showsCurrent ? <UpNextRow heading={t("now")} event={current} compact={compact} /> : null}
      {showsCurrent && next ? <View style={styles.rule} /> : null}
      {next ? <UpNextRow heading={t("nextEvent")} event={next} compact={compact} /> : null}
    </Hero>
  );
}

const useStyles = themedStyles(({ colors, space }) => ({
  strip: { borderRadius: 0, paddingVertical: space.xs, paddingHorizontal: space.gutter },
  rule: { height: 1, backgroundColor: colors.onHero, opacity: 0.35 },
}));
