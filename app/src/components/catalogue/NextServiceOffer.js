import { addMonths, awaitsNextService, dayOf, formatDay, isPlanner } from "@fieldplan/domain";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { showToast } from "../../helpers/toast";
import useQuickSave from "../../hooks/catalogue/useQuickSave";
import useRecord from "../../hooks/store/useRecord";
import useViewer from "../../hooks/store/useViewer";
import Banner from "../common/Banner";

const INTERVALS_IN_MONTHS = [3, 6, 12];

/** Once a job on a unit is done, offers to set the unit's next service. */
export default function NextServiceOffer({ event }) {
  const { t } = useTranslation("catalogue");
  const { user, zone } = useViewer();
  const { data: unit } = useRecord("resource", event.equipmentId);
  const save = useQuickSave("resource", event.equipmentId);
  const [dismissed, setDismissed] = useState(false);
  if (dismissed || !unit || !isPlanner(user) || !awaitsNextService(unit, event, zone)) return null;

  async function choose(months) {
    const nextServiceOn = addMonths(dayOf(event.start, zone), months);
    const day = formatDay(nextServiceOn, t("calendar.dayFormat"));
    if (await save({ nextServiceOn })) showToast({ tone: "success", text: t("service.nextSet", { day }) });
  }

  return (
    <Banner
      icon="build-outline"
      title={t("service.offer", { name: unit.name })}
      onDismiss={() => setDismissed(true)}
      actions={INTERVALS_IN_MONTHS.map((count) => ({
        label: t("service.inMonths", { count }),
        onPress: () => choose(count),
      }))}
    />
  );
}
