import { ScrollView, View } from "react-native";
import themedStyles from "../../assets/theme/themedStyles";
import { monthOf } from "../../helpers/monthGrid";
import useLayout from "../../hooks/common/useLayout";
import useOwnEvents from "../../hooks/schedule/useOwnEvents";
import Card from "../common/Card";
import MonthPicker from "../common/MonthPicker";
import StopsMap from "../fieldwork/StopsMap";
import EventList from "./EventList";

/** The user's day, under the `upNext` card. A tablet has that card and the month beside the list. */
export default function DayView({ day, upNext, onDayChange }) {
  const styles = useStyles();
  const { isWide } = useLayout();
  const { data: events, error } = useOwnEvents(day, 1);
  const overview = (
    <>
      {upNext}
      <StopsMap events={events ?? []} />
    </>
  );
  if (!isWide) return <EventList events={events} error={error} header={overview} />;
  return (
    <View style={styles.panes}>
      <View style={styles.side}>
        <ScrollView contentContainerStyle={styles.sideContent}>
          {overview}
          <Card padded={false} style={styles.month}>
            <MonthPicker key={monthOf(day)} value={day} onChange={onDayChange} />
          </Card>
        </ScrollView>
      </View>
      <View style={styles.list}>
        <EventList events={events} error={error} />
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ space }) => ({
  panes: { flex: 1, flexDirection: "row" },
  side: { width: 348 },
  sideContent: { gap: space.md, padding: space.gutter, paddingRight: 0 },
  month: { padding: space.sm },
  list: { flex: 1 },
}));
