import { dayOf, isCustomer } from "@fieldplan/domain";
import { useTranslation } from "react-i18next";
import { useDispatch, useSelector } from "react-redux";
import Fab from "../../components/common/Fab";
import Screen from "../../components/common/Screen";
import AttentionButton from "../../components/planning/AttentionButton";
import TeamBoard from "../../components/planning/TeamBoard";
import CustomerView from "../../components/schedule/CustomerView";
import DayView from "../../components/schedule/DayView";
import ScheduleControls from "../../components/schedule/ScheduleControls";
import SyncBadge from "../../components/schedule/SyncBadge";
import UpNext from "../../components/schedule/UpNext";
import WeekView from "../../components/schedule/WeekView";
import SyncBanners from "../../components/sync/SyncBanners";
import useNow from "../../hooks/schedule/useNow";
import useNowAndNext from "../../hooks/schedule/useNowAndNext";
import useStartEvent from "../../hooks/schedule/useStartEvent";
import useViewer from "../../hooks/store/useViewer";
import { selectScheduleView, viewChanged } from "../../redux/slice/viewSlice";

export default function ScheduleScreen({ navigation }) {
  const { t } = useTranslation("schedule");
  const dispatch = useDispatch();
  const { user, zone } = useViewer();
  const startEvent = useStartEvent();
  const now = useNow();
  const { current, next } = useNowAndNext(now);
  const view = useSelector(selectScheduleView);
  const chosen = useSelector((state) => state.view);

  const today = dayOf(now, zone);
  const day = chosen.day ?? today;
  const customerId = isCustomer(user) ? user.customerId : chosen.customerId;
  const change = (changes) => dispatch(viewChanged(changes));
  // Today is kept as null, so that the schedule moves on at midnight.
  const showDay = (date, changes) => change({ day: date === today ? null : date, ...changes });
  const add = () => startEvent({ day: chosen.day, ...(view === "customer" && customerId && { customerId }) });
  const isTodaysList = view === "day" && day === today;

  return (
    <Screen
      scroll={false}
      title={t("tabs.schedule")}
      left={<SyncBadge />}
      right={<AttentionButton />}
      actions={[{ icon: "search", label: t("search"), onPress: () => navigation.navigate("Search") }]}
      fab={<Fab label={t("addEvent")} onPress={add} />}
    >
      <ScheduleControls
        view={view}
        dateView={view === "team" && chosen.boardShowsWeek ? "week" : view}
        day={day}
        today={today}
        onViewChange={(id) => change({ view: id })}
        onDayChange={showDay}
      />
      <SyncBanners />
      {isTodaysList ? null : <UpNext compact current={current} next={next} />}
      {view === "day" ? (
        <DayView
          day={day}
          upNext={isTodaysList && (current || next) ? <UpNext current={current} next={next} /> : null}
          onDayChange={showDay}
        />
      ) : null}
      {view === "week" ? (
        <WeekView day={day} now={now} onOpenDay={(date) => showDay(date, { view: "day" })} />
      ) : null}
      {view === "team" ? <TeamBoard day={day} /> : null}
      {view === "customer" ? (
        <CustomerView
          customerId={customerId}
          day={day}
          onCustomerChange={(id) => change({ customerId: id })}
        />
      ) : null}
    </Screen>
  );
}
