import { CUSTOM_FIELD_OWNERS, CUSTOM_KINDS, foldText } from "@fieldplan/domain";
import { useTranslation } from "react-i18next";
import useRecordForm from "../../hooks/admin/useRecordForm";
import useReplica from "../../hooks/store/useReplica";
import ChoiceField from "../common/ChoiceField";
import NumberField from "../common/NumberField";
import Sheet from "../common/Sheet";
import SwitchField from "../common/SwitchField";
import TagsField from "../common/TagsField";
import TextField from "../common/TextField";
import FormActions from "./FormActions";
import { namedOptions } from "./options";

/** The key that values are stored under. Its random end keeps two admins who are offline from colliding. */
const keyFor = (label, uuid) => `f_${foldText(label).replace(/\W+/g, "_").slice(0, 40)}_${uuid.slice(0, 6)}`;

export default function FieldSheet({ def, onClose }) {
  const { t } = useTranslation("admin");
  const replica = useReplica();
  const form = useRecordForm("customFieldDef", def, onClose);
  const { field, values, isNew } = form;
  const save = () => form.save(isNew && { key: keyFor(values.label ?? "", replica.newId()) });
  return (
    <Sheet
      tall
      title={def.label ?? t("fields.add")}
      onClose={form.close}
      footer={<FormActions form={form} onSave={save} />}
    >
      <TextField {...field("label")} />
      <ChoiceField
        {...field("eventType")}
        disabled={!isNew}
        options={namedOptions(t, "owners", CUSTOM_FIELD_OWNERS)}
      />
      <ChoiceField
        {...field("kind")}
        disabled={!isNew}
        hint={t("fields.fixedHint")}
        options={namedOptions(t, "kinds", CUSTOM_KINDS)}
      />
      {values.kind === "choice" ? <TagsField {...field("options")} /> : null}
      <SwitchField {...field("required")} />
      <SwitchField {...field("shared")} />
      {isNew ? null : (
        <>
          <NumberField {...field("position")} hint={t("fields.positionHint")} />
          <SwitchField {...field("archived")} hint={t("fields.archivedHint")} />
        </>
      )}
    </Sheet>
  );
}
