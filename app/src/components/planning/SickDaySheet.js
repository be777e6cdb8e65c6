import { canDecideLeave, dayOf, isAssignable, spanOfDays } from "@fieldplan/domain";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { showRefusal } from "../../hooks/planning/useChangeJob";
import useHolders from "../../hooks/planning/useHolders";
import readOccupancy from "../../hooks/planning/readOccupancy";
import useReplica from "../../hooks/store/useReplica";
import useViewer from "../../hooks/store/useViewer";
import DateField from "../common/DateField";
import PickerSheet from "../common/PickerSheet";

/** Records a day's leave and approves it in one step, then calls `onRecorded({ id, day })`. */
export default function SickDaySheet({ onRecorded, onClose }) {
  const { t } = useTranslation("planning");
  const replica = useReplica();
  const { user, zone } = useViewer();
  const { people } = useHolders();
  const [day, setDay] = useState(() => dayOf(replica.now(), zone));
  const options = people
    .filter(
      (person) =>
        isAssignable(person) && canDecideLeave(user, { assigneeIds: [person.id] }, replica.directory),
    )
    .map(({ id, name }) => ({ id, label: name }));

  const record = async (id) => {
    const span = spanOfDays(day, 1, zone);
    const isOffAlready = (await readOccupancy(replica, [{ id }], span))
      .blocksOf(id)
      .some(({ claim, start, end }) => claim === "leave" && start <= span.start && end >= span.end);
    if (isOffAlready) return onRecorded({ id, day });
    const leave = { entity: "event", id: replica.newId() };
    const { problems } = await replica.saveAll([
      {
        ...leave,
        fields: { type: "leave", title: t("sick.leaveTitle"), allDay: true, assigneeIds: [id], ...span },
      },
      { ...leave, fields: { leaveStatus: "approved" } },
    ]);
    return problems ? showRefusal(t("sick.refused"), problems.slice(0, 1)) : onRecorded({ id, day });
  };
  return (
    <PickerSheet
      title={t("sick.title")}
      subtitle={t("sick.subtitle")}
      emptyText={t("sick.nobody")}
      filters={<DateField label={t("sick.day")} value={day} onChange={setDay} />}
      options={options}
      onChange={record}
      onClose={onClose}
    />
  );
}
