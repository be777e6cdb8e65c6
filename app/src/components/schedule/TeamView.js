import { isStaff, spanOfDays, teamIdOf } from "@fieldplan/domain";
import { useTranslation } from "react-i18next";
import { FlatList, ScrollView, View } from "react-native";
import themedStyles from "../../assets/theme/themedStyles";
import useStartEvent from "../../hooks/schedule/useStartEvent";
import useLiveQuery from "../../hooks/store/useLiveQuery";
import useRecords from "../../hooks/store/useRecords";
import useViewer from "../../hooks/store/useViewer";
import AppText from "../common/AppText";
import Avatar from "../common/Avatar";
import IconButton from "../common/IconButton";
import EventCard from "../events/EventCard";

function MemberRow({ member, day }) {
  const { t } = useTranslation("schedule");
  const styles = useStyles();
  const { zone } = useViewer();
  const startEvent = useStartEvent();
  const read = (replica) => replica.eventsDuring([member.id], spanOfDays(day, 1, zone));
  const { data: events } = useLiveQuery(["event"], read, [member.id, day, zone]);
  return (
    <View role="group" aria-label={member.displayName}>
      <View style={styles.person}>
        <Avatar name={member.displayName} size={32} />
        <AppText variant="title" numberOfLines={1} style={styles.name}>
          {member.displayName}
        </AppText>
        {events?.length === 0 ? <AppText variant="caption">{t("team.nothing")}</AppText> : null}
        <IconButton
          icon="add"
          label={t("addFor", { name: member.displayName })}
          onPress={() => startEvent({ day, assigneeIds: [member.id] })}
        />
      </View>
      <ScrollView horizontal contentContainerStyle={styles.events}>
        {events?.map((event) => (
          <EventCard key={event.id} event={event} style={styles.card} />
        ))}
      </ScrollView>
    </View>
  );
}

/** A row for each member of the user's team, or for all staff when the user has none. */
export default function TeamView({ day }) {
  const styles = useStyles();
  const teamId = teamIdOf(useViewer().user);
  const members = useRecords("user")
    .data.filter((user) => isStaff(user) && user.active && (!teamId || user.teamId === teamId))
    .sort((a, b) => a.displayName.localeCompare(b.displayName));
  return (
    <FlatList
      data={members}
      renderItem={({ item }) => <MemberRow member={item} day={day} />}
      initialNumToRender={5}
      contentContainerStyle={styles.list}
    />
  );
}

const useStyles = themedStyles(({ space }) => ({
  list: { gap: space.sm, paddingTop: space.sm, paddingBottom: 88 },
  person: { flexDirection: "row", alignItems: "center", gap: space.sm, paddingHorizontal: space.gutter },
  name: { flex: 1 },
  events: { gap: space.sm, paddingHorizontal: space.gutter },
  card: { width: 250 },
}));
