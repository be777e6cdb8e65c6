import { formatSpan, hoursPrefill, isCustomer, reportPrefill } from "@fieldplan/domain";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import openEditor from "../../helpers/openEditor";
import useDirectory from "../../hooks/store/useDirectory";
import useLiveQuery from "../../hooks/store/useLiveQuery";
import useViewer from "../../hooks/store/useViewer";
import Card from "../common/Card";
import IconRow from "../common/IconRow";
import Section from "../common/Section";

const ICONS = { mission_report: "document-text-outline", hours: "time-outline" };

/** The reports and hours that came from a job, and the way to add more. */
export default function FollowUpSection({ event }) {
  const { t } = useTranslation("fieldwork");
  const navigation = useNavigation();
  const directory = useDirectory();
  const { user, zone } = useViewer();
  const { data = [] } = useLiveQuery(["event"], (replica) => replica.naming("event", event.id), [event.id]);
  if (isCustomer(user)) return null;

  const start = (prefill) => openEditor(navigation, { prefill });
  const rows = [
    ...data
      .filter(({ type }) => type in ICONS)
      .map((entry) => ({
        id: entry.id,
        icon: ICONS[entry.type],
        tone: entry.type,
        label: t(`followUp.${entry.type}`, {
          name: directory.users.get(entry.assigneeIds[0])?.displayName ?? entry.title,
          hours: entry.hours,
        }),
        detail: formatSpan(entry, zone),
        onPress: () => navigation.push("EventDetail", { id: entry.id }),
      })),
    event.type === "appointment" && {
      id: "report",
      icon: "add",
      label: t("followUp.writeReport"),
      onPress: () => start(reportPrefill(event, user, directory)),
    },
    {
      id: "hours",
      icon: "add",
      label: t("followUp.logHours"),
      onPress: () => start(hoursPrefill(event, user)),
    },
  ];
  return (
    <Section title={t("followUp.title")}>
      <Card padded={false}>
        {rows.filter(Boolean).map(({ id, ...row }, index) => (
          <IconRow key={id} divider={index > 0} aria-label={row.detail ? undefined : row.label} {...row} />
        ))}
      </Card>
    </Section>
  );
}
