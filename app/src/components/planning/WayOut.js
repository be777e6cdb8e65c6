import { formatSpan, handedOver, isStaff, slotSearchSpan, toInstant, waysOut } from "@fieldplan/domain";
import { useTranslation } from "react-i18next";
import readOccupancy, { OCCUPANCY_ENTITIES } from "../../hooks/planning/readOccupancy";
import useHolders from "../../hooks/planning/useHolders";
import useLiveQuery from "../../hooks/store/useLiveQuery";
import useViewer from "../../hooks/store/useViewer";
import Banner from "../common/Banner";

/** For a `job` that was refused a resource, offers another or a later time. `onFix` gets the fields to change. */
export default function WayOut({ job, problems, onFix }) {
  const { t } = useTranslation("planning");
  const { user, company, zone } = useViewer();
  const { resources, byId } = useHolders();
  const refusedId = problems
    .map(({ values }) => values?.resourceId)
    .find((id) => job?.resourceIds?.includes(id));
  const resource = isStaff(user) && byId.get(refusedId);

  const read = async (replica) => {
    if (!resource || !(job.start < job.end)) return null;
    const now = toInstant(replica.now());
    const holders = [
      ...resources.filter(({ id, kind }) => kind === resource.kind || job.resourceIds.includes(id)),
      ...job.assigneeIds.map((id) => ({ id })),
    ];
    const { end } = slotSearchSpan(job.end > now ? job.end : now, zone);
    const occupancy = await readOccupancy(replica, holders, { start: job.start, end });
    return waysOut({ resource, job, resources, occupancy, company, now });
  };
  const deps = [
    resource,
    resources,
    company,
    job?.start,
    job?.end,
    String(job?.resourceIds),
    String(job?.assigneeIds),
  ];
  const { data } = useLiveQuery(OCCUPANCY_ENTITIES, read, deps);
  if (!data) return null;

  const { substitute, nextTime } = data;
  return (
    <Banner
      icon="bulb-outline"
      text={t(substitute || nextTime ? "wayOut.offer" : "wayOut.none", { name: resource.name })}
      actions={[
        substitute && {
          label: t("wayOut.use", { name: substitute.name }),
          onPress: () => onFix({ resourceIds: handedOver(job.resourceIds, resource.id, substitute.id) }),
        },
        nextTime && {
          label: t("wayOut.move", { when: formatSpan(nextTime, zone) }),
          onPress: () => onFix(nextTime),
        },
      ]}
    />
  );
}
