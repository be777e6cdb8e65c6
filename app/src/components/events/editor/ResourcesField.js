import { isReserving, whyUnbookable } from "@fieldplan/domain";
import { useTranslation } from "react-i18next";
import useRecords from "../../../hooks/store/useRecords";
import PickerField from "../../common/PickerField";
import fieldProps from "./fieldProps";
import pickerOptions from "./pickerOptions";

export default function ResourcesField({ form }) {
  const { t } = useTranslation("events");
  const { data: resources } = useRecords("resource");
  const isChosen = ({ id }) => form.values.resourceIds.includes(id);
  const offered = resources.filter(
    (resource) => isChosen(resource) || (!resource.customerId && resource.status !== "retired"),
  );
  const options = pickerOptions(offered, (resource) => {
    const obstacle = whyUnbookable(resource);
    return {
      detail: [t(`kinds.${resource.kind}`), resource.reference].filter(Boolean).join(" · "),
      chip: obstacle && { text: t(`obstacles.${obstacle}`), tone: "warning" },
      disabled: Boolean(obstacle) && isReserving(form.values) && !isChosen(resource),
    };
  });
  return <PickerField {...fieldProps(form, "resourceIds")} multiple options={options} />;
}
