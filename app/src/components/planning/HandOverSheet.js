import { formatSpan, handedOver } from "@fieldplan/domain";
import { useTranslation } from "react-i18next";
import useAvailabilityPicker from "../../hooks/planning/useAvailabilityPicker";
import useChangeJob from "../../hooks/planning/useChangeJob";
import useViewer from "../../hooks/store/useViewer";
import PickerSheet from "../common/PickerSheet";

/** Gives the place that `fromId` has on a job, or a new place, to whoever or whatever is picked. */
export default function HandOverSheet({ job, field, fromId = null, onClose }) {
  const { t } = useTranslation("planning");
  const { zone } = useViewer();
  const change = useChangeJob();
  const { options, filters } = useAvailabilityPicker(field, job);
  const handOver = (toId) => {
    const name = options.find(({ id }) => id === toId).label;
    change(job, { [field]: handedOver(job[field], fromId, toId) }, t("change.givenTo", { name }));
  };
  return (
    <PickerSheet
      title={job.title}
      subtitle={formatSpan(job, zone)}
      options={options.filter(({ id }) => !job[field].includes(id))}
      filters={filters}
      onChange={handOver}
      onClose={onClose}
    />
  );
}
