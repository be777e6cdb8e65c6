import { whyUnbookable } from "@fieldplan/domain";
import { useTranslation } from "react-i18next";
import { showRefusal } from "../../hooks/planning/useChangeJob";
import useHolders from "../../hooks/planning/useHolders";
import useReplica from "../../hooks/store/useReplica";
import PickerSheet from "../common/PickerSheet";

/** Puts a resource in maintenance, then calls `onRecorded({ id })`. */
export default function BreakdownSheet({ onRecorded, onClose }) {
  const { t } = useTranslation("planning");
  const replica = useReplica();
  const options = useHolders()
    .resources.filter((resource) => !whyUnbookable(resource))
    .map(({ id, name, kind }) => ({ id, label: name, detail: t(`kind.${kind}`) }));
  const record = async (id) => {
    const { problems } = await replica.save("resource", id, { status: "maintenance" });
    if (problems) showRefusal(t("change.refused"), problems);
    else onRecorded({ id });
  };
  return (
    <PickerSheet
      title={t("breakdown.title")}
      subtitle={t("breakdown.subtitle")}
      options={options}
      onChange={record}
      onClose={onClose}
    />
  );
}
