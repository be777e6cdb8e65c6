import { isPlanner, readingSeries } from "@fieldplan/domain";
import { readServiceHistory } from "@fieldplan/replica";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import useLiveQuery from "../../hooks/store/useLiveQuery";
import useViewer from "../../hooks/store/useViewer";
import AppText from "../common/AppText";
import Button from "../common/Button";
import EmptyState from "../common/EmptyState";
import Spinner from "../common/Spinner";
import NextServiceOffer from "./NextServiceOffer";
import ReadingChart from "./ReadingChart";
import ServiceCard from "./ServiceCard";

const PAGE = 12;

export default function ServiceHistory({ resource: { id } }) {
  const { t } = useTranslation("catalogue");
  const { user, company } = useViewer();
  const [limit, setLimit] = useState(PAGE);
  async function read(replica) {
    const found = await replica.read(readServiceHistory, id, limit + 1);
    const services = found.slice(0, limit);
    return { services, hasMore: found.length > limit, series: readingSeries(services, replica.directory) };
  }
  const { data } = useLiveQuery(["event", "serviceEntry", "customFieldDef"], read, [id, limit], {
    keepPrevious: true,
  });
  if (!data) return <Spinner />;

  const [latest, ...earlier] = data.services;
  const seesAll = isPlanner(user) || (user.role === "employee" && company.shareServiceHistory);
  return (
    <>
      {latest ? (
        <>
          <NextServiceOffer event={latest} />
          <ServiceCard service={latest} />
        </>
      ) : (
        <EmptyState compact icon="build-outline" text={t("service.none")} />
      )}
      {data.series.map((series) => (
        <ReadingChart key={series.key} label={series.label} points={series.points} />
      ))}
      {earlier.map((service) => (
        <ServiceCard key={service.id} service={service} />
      ))}
      {data.hasMore ? (
        <Button compact variant="ghost" label={t("showMore")} onPress={() => setLimit(limit + PAGE)} />
      ) : null}
      {seesAll ? null : (
        <AppText variant="caption" align="center">
          {t("service.partial")}
        </AppText>
      )}
    </>
  );
}
