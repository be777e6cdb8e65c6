import { formatDay } from "@fieldplan/domain";
import { useTranslation } from "react-i18next";
import themedStyles from "../../assets/theme/themedStyles";
import AppText from "../common/AppText";
import Touchable from "../common/Touchable";

/** Stands for the events that a column has no room for, and opens their day. */
export default function WeekOverflow({ count, day, onOpenDay, style }) {
  const { t } = useTranslation("schedule");
  const styles = useStyles();
  return (
    <Touchable
      label={t("moreEventsOn", { count, day: formatDay(day, t("formats.heading")) })}
      onPress={() => onOpenDay(day)}
      style={[styles.more, style]}
    >
      <AppText variant="chip" tone="secondary" maxFontSizeMultiplier={1.3}>
        {t("moreEvents", { count })}
      </AppText>
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  more: {
    minHeight: 26,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: 6,
    backgroundColor: colors.track,
  },
}));
