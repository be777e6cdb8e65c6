import { formatSpan, handedOver } from "@fieldplan/domain";
import { useTranslation } from "react-i18next";
import useChangeJob from "../../hooks/planning/useChangeJob";
import useViewer from "../../hooks/store/useViewer";
import ActionMenu from "../common/ActionMenu";
import HandOverSheet from "./HandOverSheet";
import RetimeSheet from "./RetimeSheet";

/** All that dragging does, as a menu. `menu` is `{ job, holder, step }`, and `onChange(null)` closes it. */
export default function JobMenu({ menu, field, onChange, onOpen }) {
  const { t } = useTranslation("planning");
  const { zone } = useViewer();
  const change = useChangeJob();
  const { job, holder, step } = menu;
  const close = () => onChange(null);
  const goTo = (next) => () => onChange({ ...menu, step: next });

  if (step === "retime") return <RetimeSheet job={job} onClose={close} />;
  if (step === "handOver")
    return <HandOverSheet job={job} field={field} fromId={holder?.id} onClose={close} />;
  return (
    <ActionMenu
      title={job.title}
      subtitle={formatSpan(job, zone)}
      onClose={close}
      actions={[
        { label: t("board.open"), icon: "open-outline", onPress: () => onOpen(job) },
        { label: t("board.retime"), icon: "time-outline", onPress: goTo("retime") },
        {
          label: t(holder ? `board.${field}` : "attention.assign"),
          icon: "swap-horizontal",
          onPress: goTo("handOver"),
        },
        holder && {
          label: t("board.takeOff", { name: holder.name }),
          icon: "remove-circle-outline",
          onPress: () =>
            change(
              job,
              { [field]: handedOver(job[field], holder.id, null) },
              t("board.takenOff", { name: holder.name }),
            ),
        },
      ]}
    />
  );
}
