import { isPersonal } from "@fieldplan/domain";
import { useTranslation } from "react-i18next";
import AvailabilityField from "../../planning/AvailabilityField";
import fieldProps from "./fieldProps";

export default function PeopleField({ form }) {
  const { t } = useTranslation("events");
  const { values } = form;
  const field = { ...fieldProps(form, "assigneeIds"), field: "assigneeIds", job: { ...values, id: form.id } };
  if (isPersonal(values))
    return (
      <AvailabilityField
        {...field}
        label={t("fields.person")}
        value={values.assigneeIds[0]}
        onChange={(id) => field.onChange([id])}
      />
    );
  return <AvailabilityField {...field} multiple placeholder={t("unassigned")} />;
}
