import { daysFrom, isPlanner, startOfWeek, teamIdOf } from "@fieldplan/domain";
import { useNavigation } from "@react-navigation/native";
import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { useDispatch, useSelector } from "react-redux";
import themedStyles from "../../assets/theme/themedStyles";
import useBoardRows, { EVERYONE } from "../../hooks/planning/useBoardRows";
import useStartEvent from "../../hooks/schedule/useStartEvent";
import useRecords from "../../hooks/store/useRecords";
import useViewer from "../../hooks/store/useViewer";
import { viewChanged } from "../../redux/slice/viewSlice";
import Chip from "../common/Chip";
import EmptyState from "../common/EmptyState";
import PickerSheet from "../common/PickerSheet";
import Spinner from "../common/Spinner";
import BoardGrid from "./BoardGrid";
import JobMenu from "./JobMenu";

/** The planner's timeline for `day`, or for its week. It fills its parent and scrolls by itself. */
export default function TeamBoard({ day }) {
  const { t } = useTranslation("planning");
  const styles = useStyles();
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const { user, company } = useViewer();
  const startEvent = useStartEvent();
  const teams = useRecords("team");
  const chosenTeamId = useSelector((state) => state.view.teamId);
  const [showsResources, setShowsResources] = useState(false);
  const showsWeek = useSelector((state) => state.view.boardShowsWeek);
  const [choosingTeam, setChoosingTeam] = useState(false);
  const [menu, setMenu] = useState(null);
  const [size, setSize] = useState(null);

  const teamId = isPlanner(user) ? (chosenTeamId ?? teamIdOf(user) ?? EVERYONE) : teamIdOf(user);
  const firstDay = showsWeek ? startOfWeek(day, company.weekStart) : day;
  const days = useMemo(() => daysFrom(firstDay, showsWeek ? 7 : 1), [firstDay, showsWeek]);
  const board = useBoardRows({ field: showsResources ? "resourceIds" : "assigneeIds", teamId, days });
  const open = ({ id }) => navigation.navigate("EventDetail", { id });
  const measure = ({ nativeEvent: { layout } }) =>
    layout.width > 0 && setSize({ width: layout.width, height: layout.height });

  return (
    <View style={styles.fill}>
      <ScrollView horizontal style={styles.bar} contentContainerStyle={styles.chips}>
        <Chip
          icon="car-outline"
          label={t("board.resources")}
          selected={showsResources}
          onPress={() => setShowsResources(!showsResources)}
        />
        <Chip
          icon="calendar-outline"
          label={t("board.week")}
          selected={showsWeek}
          onPress={() => dispatch(viewChanged({ boardShowsWeek: !showsWeek }))}
        />
        {isPlanner(user) && !showsResources ? (
          <Chip
            tone="accent"
            trailingIcon="chevron-down"
            label={teams.byId.get(teamId)?.name ?? t("board.everyone")}
            onPress={() => setChoosingTeam(true)}
          />
        ) : null}
      </ScrollView>
      <View testID="team-board" style={[styles.fill, styles.board]} onLayout={measure}>
        {board ? null : <Spinner />}
        {board?.rows.length === 0 ? (
          <EmptyState icon="car-outline" title={t("board.empty")} text={t("board.emptyHint")} />
        ) : null}
        {size && board?.rows.length > 0 ? (
          <BoardGrid
            board={board}
            size={size}
            onAddFor={({ id }) => startEvent({ day, [board.field]: [id] })}
            onPressJob={(pressed) => (pressed.canPlan ? setMenu(pressed) : open(pressed.job))}
          />
        ) : null}
      </View>
      {menu ? <JobMenu menu={menu} field={board.field} onChange={setMenu} onOpen={open} /> : null}
      <PickerSheet
        visible={choosingTeam}
        title={t("board.team")}
        options={[
          { id: EVERYONE, label: t("board.everyone") },
          ...teams.data.map(({ id, name }) => ({ id, label: name })),
        ]}
        value={teamId}
        onChange={(id) => dispatch(viewChanged({ teamId: id }))}
        onClose={() => setChoosingTeam(false)}
      />
    </View>
  );
}

const useStyles = themedStyles(({ colors, space }) => ({
  fill: { flex: 1 },
  bar: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: 6, paddingHorizontal: space.gutter },
  board: { backgroundColor: colors.card, overflow: "hidden" },
}));
