import { useTranslation } from "react-i18next";
import useRecordForm from "../../hooks/catalogue/useRecordForm";
import Button from "../common/Button";
import Sheet from "../common/Sheet";
import { groupOf } from "./kinds";
import RecordFields from "./RecordFields";

/** Creates a resource, a project or a customer without leaving the form beneath. */
export default function CreateRecordSheet({ entity, preset, onCreated, onClose }) {
  const { t } = useTranslation("catalogue");
  const form = useRecordForm(entity, { preset: { kind: "equipment", ...preset } });

  async function submit() {
    const record = await form.save();
    if (!record) return;
    onClose();
    onCreated(record);
  }

  async function leave() {
    if (!form.dirty || (await form.confirmDiscard())) onClose();
  }

  return (
    <Sheet
      tall
      draggable={false}
      title={t(`new.${groupOf(entity, form.values)}`)}
      onClose={leave}
      footer={<Button label={t("add")} busy={form.busy} onPress={submit} />}
    >
      <RecordFields entity={entity} form={form} />
    </Sheet>
  );
}
