import { isPersonal, labelOf } from "@fieldplan/domain";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import useValueText from "../../../hooks/events/useValueText";
import useRecord from "../../../hooks/store/useRecord";
import Card from "../../common/Card";
import IconRow from "../../common/IconRow";
import CustomValueRows from "../CustomValueRows";

const RESOURCE_ICONS = { room: "business-outline", vehicle: "car-outline", equipment: "construct-outline" };
const PLAIN_ROWS = {
  address: "location-outline",
  hours: "time-outline",
  requiredSkills: "ribbon-outline",
  notes: "document-text-outline",
  internalNotes: "eye-off-outline",
};

function LinkRow({ entity, id, route, label, icon }) {
  const { t } = useTranslation("events");
  const navigation = useNavigation();
  const { data: record } = useRecord(entity, id);
  if (!record) return null;
  return (
    <IconRow
      divider
      icon={icon ?? RESOURCE_ICONS[record.kind]}
      label={label ?? t(`kinds.${record.kind}`)}
      value={labelOf(record) || t(`types.${record.type}`)}
      detail={record.reference}
      onPress={() => navigation.navigate(route, { id })}
    />
  );
}

export default function EventFields({ event }) {
  const { t } = useTranslation("events");
  const textOf = useValueText(event);
  const link = (field) => ({ id: event[field], label: t(`fields.${field}`) });
  return (
    <Card padded={false}>
      <IconRow
        icon="people-outline"
        label={t(isPersonal(event) ? "fields.person" : "fields.assigneeIds")}
        value={textOf("assigneeIds", event.assigneeIds) || t("unassigned")}
      />
      {event.resourceIds.map((id) => (
        <LinkRow key={id} entity="resource" route="ResourceDetail" id={id} />
      ))}
      <LinkRow entity="customer" route="CustomerDetail" icon="briefcase-outline" {...link("customerId")} />
      <LinkRow entity="project" route="ProjectDetail" icon="folder-outline" {...link("projectId")} />
      <LinkRow entity="resource" route="ResourceDetail" icon="build-outline" {...link("equipmentId")} />
      <LinkRow entity="event" route="EventDetail" icon="link-outline" {...link("sourceEventId")} />
      {Object.entries(PLAIN_ROWS).map(([field, icon]) => {
        const text = textOf(field, event[field]);
        return text ? (
          <IconRow key={field} divider icon={icon} label={t(`fields.${field}`)} value={text} />
        ) : null;
      })}
      <CustomValueRows owner={event.type} values={event.customValues} />
    </Card>
  );
}
