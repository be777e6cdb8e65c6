import { dayOf, daysFrom, minutesOfTime, startOfWeek } from "@fieldplan/domain";
import { useLayoutEffect, useMemo, useRef, useState } from "react";
import { ScrollView, View } from "react-native";
import themedStyles from "../../assets/theme/themedStyles";
import useLayout from "../../hooks/common/useLayout";
import useOwnEvents from "../../hooks/schedule/useOwnEvents";
import useViewer from "../../hooks/store/useViewer";
import NoEvents from "./NoEvents";
import WeekColumn from "./WeekColumn";
import WeekHeading from "./WeekHeading";
import WeekHours from "./WeekHours";
import { GUTTER_WIDTH, HOUR_HEIGHT, heightOf, layOutDay, minuteOf } from "./weekLayout";

export default function WeekView({ day, now, onOpenDay }) {
  const styles = useStyles();
  const { isWide } = useLayout();
  const { company, zone } = useViewer();
  const first = startOfWeek(day, company.weekStart);
  const today = dayOf(now, zone);
  const { data: events, error } = useOwnEvents(first, 7);
  const columns = useMemo(
    () => daysFrom(first, 7).map((date) => layOutDay(events ?? [], date, zone, isWide ? 3 : 2)),
    [events, first, zone, isWide],
  );

  // The grid opens just before the workday. Phones take that as a prop; the browser has to be scrolled.
  const scroller = useRef(null);
  const [opening] = useState({ x: 0, y: heightOf(Math.max(0, minutesOfTime(company.workdayStart) - 30)) });
  useLayoutEffect(() => void scroller.current.scrollTo({ ...opening, animated: false }), [opening]);

  return (
    <View style={styles.week}>
      <WeekHeading columns={columns} today={today} roomy={isWide} onOpenDay={onOpenDay} />
      <View style={styles.week}>
        <ScrollView ref={scroller} contentOffset={opening} contentContainerStyle={styles.content}>
          <View style={styles.grid}>
            <WeekHours workdayStart={company.workdayStart} workdayEnd={company.workdayEnd} />
            {columns.map(({ day: date, blocks }, index) => (
              <WeekColumn
                key={index}
                day={date}
                blocks={blocks}
                nowMinute={date === today ? minuteOf(now, zone) : null}
                roomy={isWide}
                onOpenDay={onOpenDay}
              />
            ))}
          </View>
        </ScrollView>
        {error || events?.length === 0 ? <NoEvents compact error={error} style={styles.empty} /> : null}
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ colors, radius, shadows }) => ({
  week: { flex: 1 },
  content: { paddingBottom: 88 },
  grid: { height: 24 * HOUR_HEIGHT, flexDirection: "row", paddingLeft: GUTTER_WIDTH },
  empty: {
    position: "absolute",
    top: "35%",
    alignSelf: "center",
    borderRadius: radius.card,
    backgroundColor: colors.raised,
    boxShadow: shadows.floating,
    pointerEvents: "none",
  },
}));
