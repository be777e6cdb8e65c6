import { formatInstant } from "@fieldplan/domain";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import useValueText from "../../../hooks/events/useValueText";
import useLiveQuery from "../../../hooks/store/useLiveQuery";
import useViewer from "../../../hooks/store/useViewer";
import Card from "../../common/Card";
import IconRow from "../../common/IconRow";
import Section from "../../common/Section";
import HistoryEntry from "./HistoryEntry";

const SHOWN_AT_FIRST = 5;

const newestFirst = (a, b) => b.updatedAt.localeCompare(a.updatedAt) || b.at.localeCompare(a.at);

/** `onRestore(fields)` is given only if the user may edit the event. */
export default function EventHistory({ event, onRestore }) {
  const { t } = useTranslation("events");
  const { zone } = useViewer();
  const textOf = useValueText(event);
  const [showsAll, setShowsAll] = useState(false);
  const read = async (replica) => (await replica.naming("history", event.id)).sort(newestFirst);
  const { data: entries = [] } = useLiveQuery(["history"], read, [event.id]);
  const shown = showsAll ? entries : entries.slice(0, SHOWN_AT_FIRST);
  const showAll = {
    label: t("history.showAll", { count: entries.length }),
    onPress: () => setShowsAll(true),
  };
  return (
    <Section title={t("history.title")} action={shown.length < entries.length && showAll}>
      <Card padded={false}>
        {shown.map((entry) => (
          <HistoryEntry key={entry.id} entry={entry} event={event} textOf={textOf} onRestore={onRestore} />
        ))}
        <IconRow
          icon="add"
          tone="neutral"
          label={t("history.created", { name: textOf("createdBy", event.createdBy) || t("someone") })}
          detail={formatInstant(event.createdAt, zone)}
        />
      </Card>
    </Section>
  );
}
