import { editableProjectFields, isCustomer, projectTotals, splitByTime } from "@fieldplan/domain";
import { useNavigation } from "@react-navigation/native";
import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import openEditor from "../../helpers/openEditor";
import useNaming from "../../hooks/catalogue/useNaming";
import useQuickSave from "../../hooks/catalogue/useQuickSave";
import useConfirm from "../../hooks/common/useConfirm";
import useNow from "../../hooks/schedule/useNow";
import useRecord from "../../hooks/store/useRecord";
import useViewer from "../../hooks/store/useViewer";
import PillTabs from "../common/PillTabs";
import Spinner from "../common/Spinner";
import PhotoStrip from "../fieldwork/PhotoStrip";
import EventList from "./EventList";
import EventsByTime from "./EventsByTime";
import Facts from "./Facts";
import HoursChart from "./HoursChart";
import ProjectMembers from "./ProjectMembers";
import ProjectProgress from "./ProjectProgress";
import RecordHero from "./RecordHero";
import UsedResources from "./UsedResources";

export default function ProjectBody({ record: project }) {
  const { t } = useTranslation("catalogue");
  const navigation = useNavigation();
  const confirm = useConfirm();
  const {
    user,
    zone,
    company: { weekStart },
  } = useViewer();
  const now = useNow();
  const { id, name, customerId } = project;
  const events = useNaming("event", id);
  const { data: customer } = useRecord("customer", customerId);
  const save = useQuickSave("project", id);
  const [tab, setTab] = useState("overview");
  const totals = useMemo(
    () => events && projectTotals(project, events, { now, zone, weekStart }),
    [project, events, now, zone, weekStart],
  );
  const isClosed = project.status === "closed";
  const setsStatus = editableProjectFields(user, project).includes("status");

  function addEvent() {
    const site = customer && { customerId, address: customer.address, lat: customer.lat, lng: customer.lng };
    openEditor(navigation, { prefill: { type: "appointment", projectId: id, ...site } });
  }

  async function close() {
    const count = splitByTime(events, now).upcoming.length;
    const question = {
      title: t("project.closeTitle", { name }),
      message: t(count > 0 ? "project.closeWarning" : "project.closeHint", { count }),
      confirmLabel: t("project.close"),
      danger: count > 0,
    };
    if (await confirm(question)) await save({ status: "closed" });
  }

  const tabs = [
    { id: "overview", label: t("project.overview") },
    { id: "events", label: t("groups.event") },
    { id: "equipment", label: t("groups.equipment") },
    { id: "photos", label: t("project.photos") },
    { id: "slips", label: t("project.unsigned"), count: totals?.unsigned.length },
  ];
  return (
    <>
      <RecordHero
        record={project}
        subtitle={customer?.name}
        actions={[
          !isClosed && { icon: "add", label: t("addEvent"), onPress: addEvent },
          setsStatus &&
            !isClosed && {
              icon: "lock-closed-outline",
              label: t("project.close"),
              disabled: !events,
              onPress: close,
            },
          setsStatus &&
            isClosed && {
              icon: "lock-open-outline",
              label: t("project.reopen"),
              onPress: () => save({ status: "active" }),
            },
        ]}
      />
      {totals ? <ProjectProgress project={project} totals={totals} /> : <Spinner />}
      <PillTabs label={name} options={tabs} value={tab} onChange={setTab} />
      {tab === "overview" ? (
        <>
          {totals?.hours > 0 ? <HoursChart totals={totals} /> : null}
          <Facts
            owner="project"
            record={project}
            rows={[
              { icon: "document-text-outline", label: t("fields.description"), value: project.description },
            ]}
          />
          {isCustomer(user) ? null : <ProjectMembers project={project} />}
        </>
      ) : null}
      {tab === "events" ? <EventsByTime events={events} now={now} /> : null}
      {tab === "equipment" && totals ? <UsedResources ids={totals.resourceIds} /> : null}
      {tab === "photos" && events ? (
        <PhotoStrip eventIds={events.map((event) => event.id)} emptyText={t("project.noPhotos")} />
      ) : null}
      {tab === "slips" ? <EventList events={totals?.unsigned} emptyText={t("project.noUnsigned")} /> : null}
    </>
  );
}
