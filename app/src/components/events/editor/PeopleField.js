import { canAssign, isPersonal } from "@fieldplan/domain";
import { useTranslation } from "react-i18next";
import useDirectory from "../../../hooks/store/useDirectory";
import useViewer from "../../../hooks/store/useViewer";
import PickerField from "../../common/PickerField";
import fieldProps from "./fieldProps";
import pickerOptions from "./pickerOptions";

export default function PeopleField({ form }) {
  const { t } = useTranslation("events");
  const { user } = useViewer();
  const directory = useDirectory();
  const { values } = form;
  const people = [...directory.users.values()].filter(
    ({ id }) => values.assigneeIds.includes(id) || canAssign(user, id, values, directory),
  );
  const options = pickerOptions(people, ({ teamId }) => ({ detail: directory.teams.get(teamId)?.name }));
  const field = { ...fieldProps(form, "assigneeIds"), options };
  if (isPersonal(values))
    return (
      <PickerField
        {...field}
        label={t("fields.person")}
        value={values.assigneeIds[0]}
        onChange={(id) => field.onChange([id])}
      />
    );
  return <PickerField {...field} multiple placeholder={t("unassigned")} />;
}
