import {
  dayOf,
  formatDay,
  isCustomer,
  isReserving,
  isStaff,
  serviceStanding,
  settableResourceStatuses,
  whyUnbookable,
} from "@fieldplan/domain";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import openEditor from "../../helpers/openEditor";
import useResourceActivity from "../../hooks/catalogue/useResourceActivity";
import useNow from "../../hooks/schedule/useNow";
import useRecord from "../../hooks/store/useRecord";
import useViewer from "../../hooks/store/useViewer";
import Banner from "../common/Banner";
import PillTabs from "../common/PillTabs";
import AffectedBookings from "./AffectedBookings";
import Availability from "./Availability";
import EventList from "./EventList";
import Facts from "./Facts";
import RecordHero from "./RecordHero";
import ServiceHistory from "./ServiceHistory";
import StatusMenu from "./StatusMenu";

export default function ResourceBody({ record: resource }) {
  const { t } = useTranslation("catalogue");
  const navigation = useNavigation();
  const { user, zone } = useViewer();
  const now = useNow();
  const { id, name, customerId, nextServiceOn } = resource;
  const activity = useResourceActivity(id, now);
  const { data: customer } = useRecord("customer", customerId);
  const [tab, setTab] = useState(customerId ? "history" : "upcoming");
  const [changing, setChanging] = useState(false);

  const statuses = settableResourceStatuses(user).filter((status) => status !== resource.status);
  const canBook = !isCustomer(user) && !whyUnbookable(resource);
  const canService = resource.status !== "retired" && (!isCustomer(user) || customerId === user.customerId);
  const nextService = nextServiceOn && formatDay(nextServiceOn, t("calendar.dayFormat"));
  const isOverdue = serviceStanding(resource, dayOf(now, zone)) === "overdue";
  const stranded = whyUnbookable(resource)
    ? activity?.upcoming.filter((event) => isReserving(event) && event.resourceIds.includes(id))
    : [];

  const book = () => openEditor(navigation, { prefill: { type: "booking", title: name, resourceIds: [id] } });
  function scheduleService() {
    const site = customer && { customerId, address: customer.address, lat: customer.lat, lng: customer.lng };
    const prefill = { type: "appointment", title: t("service.title", { name }), equipmentId: id, ...site };
    openEditor(navigation, { prefill });
  }

  return (
    <>
      <RecordHero
        record={resource}
        subtitle={customer?.name}
        actions={[
          canBook && { icon: "calendar-outline", label: t("resource.book"), onPress: book },
          canService && { icon: "build-outline", label: t("service.schedule"), onPress: scheduleService },
          statuses.length > 0 && {
            icon: "swap-vertical",
            label: t("resource.changeStatus"),
            onPress: () => setChanging(true),
          },
        ]}
      />
      {isOverdue ? (
        <Banner
          tone="danger"
          title={t("service.overdueTitle")}
          text={t("service.wasDue", { day: nextService })}
        />
      ) : null}
      {stranded?.length > 0 && isStaff(user) ? (
        <AffectedBookings resource={resource} events={stranded} />
      ) : null}
      {/* Outsiders are not told of other people's bookings, so for them "free" could be false. */}
      {activity && isStaff(user) && !customerId ? <Availability resource={resource} {...activity} /> : null}
      <Facts
        owner="resource"
        record={resource}
        rows={[
          { icon: "barcode-outline", label: t("fields.serial"), value: resource.serial },
          { icon: "location-outline", label: t("fields.location"), value: resource.location },
          {
            icon: "build-outline",
            label: t("fields.nextServiceOn"),
            value: nextService,
            tone: isOverdue ? "danger" : "accent",
          },
        ]}
      />
      <PillTabs
        label={name}
        value={tab}
        onChange={setTab}
        options={[
          { id: "history", label: t("service.history") },
          { id: "upcoming", label: t("events.upcoming"), count: activity?.upcoming.length },
        ]}
      />
      {tab === "history" ? (
        <ServiceHistory resource={resource} />
      ) : (
        <EventList events={activity?.upcoming} emptyText={t("events.noUpcoming")} />
      )}
      <StatusMenu
        visible={changing}
        resource={resource}
        statuses={statuses}
        onClose={() => setChanging(false)}
      />
    </>
  );
}
