import { USAGE_DAYS, formatDay, formatInstant, minutesIn } from "@fieldplan/domain";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import themedStyles from "../../assets/theme/themedStyles";
import useRecords from "../../hooks/store/useRecords";
import useViewer from "../../hooks/store/useViewer";
import AppText from "../common/AppText";
import Card from "../common/Card";
import FigureCard from "../common/FigureCard";
import Figures from "./Figures";

const shareOf = (span, day) => `${(minutesIn(span) / minutesIn(day)) * 100}%`;

export default function Availability({ resource, usage, holderIds }) {
  const { t } = useTranslation("catalogue");
  const styles = useStyles();
  const { zone } = useViewer();
  const { byId: users } = useRecords("user");

  function present() {
    if (resource.status !== "available") return { value: t("usage.outOfUse"), tone: "warning" };
    if (!usage.current) {
      const detail = usage.next
        ? t("usage.until", { when: formatInstant(usage.next.start, zone) })
        : t("usage.noBookings");
      return { value: t("usage.free"), tone: "success", detail };
    }
    const names = holderIds
      .map((id) => users.get(id)?.displayName)
      .filter(Boolean)
      .join(", ");
    return {
      value: names || t("usage.inUse"),
      detail: t("usage.freeAt", { when: formatInstant(usage.freeAt, zone) }),
    };
  }

  return (
    <>
      <Figures>
        <FigureCard icon="time-outline" label={t("usage.now")} {...present()} />
        <FigureCard
          icon="speedometer-outline"
          label={t("usage.recent", { count: USAGE_DAYS })}
          value={t("hours", { hours: usage.hoursUsed })}
          detail={t("usage.days", { count: usage.daysUsed })}
        />
      </Figures>
      <Card style={styles.card}>
        <AppText variant="title">{t("usage.outlook")}</AppText>
        <View style={styles.days}>
          {usage.outlook.map(({ day, span, parts, hours }, index) => (
            <View
              key={day}
              accessible
              role="img"
              aria-label={t("usage.booked", { day: formatDay(day), hours })}
              style={styles.day}
            >
              <View style={styles.track}>
                {parts.map((part) => (
                  <View
                    key={part.start}
                    style={[
                      styles.taken,
                      {
                        top: shareOf({ start: span.start, end: part.start }, span),
                        height: shareOf(part, span),
                      },
                    ]}
                  />
                ))}
              </View>
              <AppText variant="caption" allowFontScaling={false}>
                {formatDay(day, "dd")[0]}
              </AppText>
              <AppText
                variant="caption"
                allowFontScaling={false}
                tone={index === 0 ? "accent" : "secondary"}
                weight="semibold"
              >
                {formatDay(day, "D")}
              </AppText>
            </View>
          ))}
        </View>
      </Card>
    </>
  );
}

const useStyles = themedStyles(({ colors, space }) => ({
  card: { gap: space.md },
  days: { flexDirection: "row", gap: 3 },
  day: { flex: 1, alignItems: "center" },
  track: {
    alignSelf: "stretch",
    height: 72,
    marginBottom: space.xs,
    borderRadius: 5,
    overflow: "hidden",
    backgroundColor: colors.track,
  },
  taken: { position: "absolute", left: 0, right: 0, minHeight: 3, backgroundColor: colors.brand },
}));
