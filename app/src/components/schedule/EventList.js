import { FlatList } from "react-native";
import themedStyles from "../../assets/theme/themedStyles";
import EventCard from "../events/EventCard";
import NoEvents from "./NoEvents";

/** Event cards under a `header`. `events` is undefined while they load. */
export default function EventList({ events, error, header, showDay, onEndReached }) {
  const styles = useStyles();
  return (
    <FlatList
      data={events}
      renderItem={({ item }) => <EventCard event={item} showDay={showDay} />}
      initialNumToRender={5}
      maxToRenderPerBatch={5}
      windowSize={7}
      onEndReached={onEndReached}
      ListHeaderComponent={header}
      ListEmptyComponent={events || error ? <NoEvents error={error} /> : null}
      contentContainerStyle={styles.content}
    />
  );
}

const useStyles = themedStyles(({ size, space }) => ({
  content: {
    flexGrow: 1,
    width: "100%",
    maxWidth: size.content,
    alignSelf: "center",
    gap: space.md,
    padding: space.gutter,
    paddingBottom: 88,
  },
}));
