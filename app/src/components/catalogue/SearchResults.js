import { matching } from "@fieldplan/domain";
import { useTranslation } from "react-i18next";
import useLiveQuery from "../../hooks/store/useLiveQuery";
import EmptyState from "../common/EmptyState";
import Section from "../common/Section";
import Spinner from "../common/Spinner";
import EventCard from "../events/EventCard";
import { GROUPS } from "./kinds";
import Paged from "./Paged";
import RecordList from "./RecordList";

const FIRST_PAGE = 5;

function FoundEvents({ ids }) {
  const { data = [] } = useLiveQuery(["event"], (replica) => replica.getMany("event", ids), [ids.join()], {
    keepPrevious: true,
  });
  return ids
    .map((id) => data.find((event) => event.id === id))
    .filter(Boolean)
    .map((event) => <EventCard key={event.id} showDay event={event} />);
}

export default function SearchResults({ query, catalogue: { groups, events }, ...listProps }) {
  const { t } = useTranslation("catalogue");
  if (!groups) return <Spinner />;
  const found = Object.keys(GROUPS)
    .map((group) => ({ group, records: matching(groups[group], query).map(({ record }) => record) }))
    .filter(({ records }) => records.length > 0);
  const foundEvents = events && matching(events, query);
  const titleOf = (group, items) => t("find.group", { name: t(`groups.${group}`), count: items.length });

  if (found.length === 0 && foundEvents?.length === 0)
    return <EmptyState icon="search" title={t("picker.noMatch")} text={t("picker.noMatchHint")} />;
  return (
    <>
      {found.map(({ group, records }) => (
        <Section key={group} title={titleOf(group, records)}>
          <RecordList entity={GROUPS[group].entity} records={records} size={FIRST_PAGE} {...listProps} />
        </Section>
      ))}
      {foundEvents ? null : <Spinner />}
      {foundEvents?.length > 0 ? (
        <Section title={titleOf("event", foundEvents)}>
          <Paged items={foundEvents} size={FIRST_PAGE}>
            {(page) => <FoundEvents ids={page.map(({ id }) => id)} />}
          </Paged>
        </Section>
      ) : null}
    </>
  );
}
