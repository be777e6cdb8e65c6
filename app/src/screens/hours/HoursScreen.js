import { dayOf, isPlanner, timesheetsCsv, unique } from "@fieldplan/domain";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import themedStyles from "../../assets/theme/themedStyles";
import CardList from "../../components/admin/CardList";
import AppText from "../../components/common/AppText";
import Avatar from "../../components/common/Avatar";
import Button from "../../components/common/Button";
import Card from "../../components/common/Card";
import EmptyState from "../../components/common/EmptyState";
import Hero from "../../components/common/Hero";
import IconRow from "../../components/common/IconRow";
import Screen from "../../components/common/Screen";
import Spinner from "../../components/common/Spinner";
import EventCard from "../../components/events/EventCard";
import PeriodPicker, { usualPeriods } from "../../components/hours/PeriodPicker";
import { showToast } from "../../helpers/toast";
import useTimesheets from "../../hooks/hours/useTimesheets";
import useReplica from "../../hooks/store/useReplica";
import useViewer from "../../hooks/store/useViewer";
import { saveCsv } from "../../libs/csvFiles";

export default function HoursScreen() {
  const { t } = useTranslation("hours");
  const styles = useStyles();
  const replica = useReplica();
  const { user, company, zone } = useViewer();
  const periods = usualPeriods(dayOf(replica.now(), zone), company.weekStart);
  const [period, setPeriod] = useState(periods.thisWeek);
  const isBackwards = period.to < period.from;
  const { data: timesheets = [], loading } = useTimesheets(isBackwards ? null : period);
  const [mine] = timesheets;
  const isTeamView = isPlanner(user);
  const leaveText = ({ leaveDays }) => (leaveDays > 0 ? t("leaveDays", { count: leaveDays }) : undefined);

  async function exportCsv() {
    try {
      const named = [...(await replica.list("customer")), ...(await replica.list("project"))];
      const names = new Map(named.map(({ id, name }) => [id, name]));
      await saveCsv(
        `hours-${period.from}-to-${period.to}.csv`,
        timesheetsCsv(timesheets, zone, (id) => names.get(id)),
      );
    } catch {
      showToast({ tone: "danger", text: t("exportFailed") });
    }
  }

  const renderPerson = ({ item }) => (
    <Card padded={false}>
      <IconRow
        left={<Avatar name={item.person.displayName} />}
        label={item.person.displayName}
        detail={leaveText(item)}
        right={<AppText variant="title">{t("total", { hours: item.hours })}</AppText>}
      />
    </Card>
  );
  const listed = isTeamView
    ? { data: timesheets, keyExtractor: ({ person }) => person.id, renderItem: renderPerson }
    : {
        data: unique(mine?.lines.map(({ event }) => event)),
        renderItem: ({ item }) => <EventCard event={item} showDay />,
      };
  const hasLines = timesheets.some(({ lines }) => lines.length > 0);

  return (
    <Screen
      back
      title={t("title")}
      scroll={false}
      footer={
        isTeamView && (
          <Button icon="download-outline" label={t("export")} disabled={!hasLines} onPress={exportCsv} />
        )
      }
    >
      <CardList
        {...listed}
        ListHeaderComponent={
          <View style={styles.top}>
            <PeriodPicker
              periods={periods}
              value={period}
              onChange={setPeriod}
              error={isBackwards ? t("backwards") : undefined}
            />
            {mine ? (
              <Hero
                eyebrow={t("mine")}
                title={t("total", { hours: mine.hours })}
                subtitle={leaveText(mine)}
              />
            ) : null}
          </View>
        }
        ListEmptyComponent={
          loading ? (
            <Spinner label={t("loading")} />
          ) : (
            <EmptyState compact icon="hourglass-outline" title={t("empty")} text={t("emptyHint")} />
          )
        }
      />
    </Screen>
  );
}

const useStyles = themedStyles(({ space }) => ({ top: { gap: space.md, marginBottom: space.sm } }));
