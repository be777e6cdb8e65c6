import { isCustomer, isWork } from "@fieldplan/domain";
import { useTranslation } from "react-i18next";
import useViewer from "../../../hooks/store/useViewer";
import TextField from "../../common/TextField";
import fieldProps from "./fieldProps";

export default function NotesFields({ form }) {
  const { t } = useTranslation("events");
  const { user } = useViewer();
  const isShared = isWork(form.values) && !isCustomer(user);
  return (
    <>
      <TextField
        {...fieldProps(form, "notes")}
        multiline
        hint={isShared ? t("editor.notesHint") : undefined}
      />
      {form.shows("internalNotes") ? (
        <TextField {...fieldProps(form, "internalNotes")} multiline hint={t("editor.internalHint")} />
      ) : null}
    </>
  );
}
