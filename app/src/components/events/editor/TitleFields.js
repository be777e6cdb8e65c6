import { creatableTypes, isCustomer, spanAs } from "@fieldplan/domain";
import { useTranslation } from "react-i18next";
import useViewer from "../../../hooks/store/useViewer";
import ChoiceField from "../../common/ChoiceField";
import TextField from "../../common/TextField";
import fieldProps from "./fieldProps";

export default function TitleFields({ form }) {
  const { t } = useTranslation("events");
  const { user, company } = useViewer();
  const { values } = form;
  const types = creatableTypes(user).map((id) => ({ id, label: t(`types.${id}`) }));

  function changeType(type) {
    // Leave is mostly taken in whole days, and other events are not.
    const allDay = type === "leave";
    const isRetimed = allDay !== values.allDay && [type, values.type].includes("leave");
    form.set({ type, ...(isRetimed && spanAs(allDay, values, company)) });
  }

  return (
    <>
      {!form.before && types.length > 1 ? (
        <ChoiceField {...fieldProps(form, "type")} options={types} onChange={changeType} />
      ) : null}
      <TextField
        {...fieldProps(form, "title")}
        placeholder={t(`titleHints.${isCustomer(user) ? "request" : values.type}`)}
      />
    </>
  );
}
