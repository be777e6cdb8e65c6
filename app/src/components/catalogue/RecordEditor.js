import { RESOURCE_KINDS, editableProjectFields } from "@fieldplan/domain";
import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useRef } from "react";
import { useTranslation } from "react-i18next";
import useRecordForm from "../../hooks/catalogue/useRecordForm";
import useRecord from "../../hooks/store/useRecord";
import useViewer from "../../hooks/store/useViewer";
import Button from "../common/Button";
import Card from "../common/Card";
import Screen from "../common/Screen";
import { ROUTES, groupOf } from "./kinds";
import RecordFields from "./RecordFields";
import Unavailable from "./Unavailable";

function Form({ entity, record, preset }) {
  const { t } = useTranslation("catalogue");
  const navigation = useNavigation();
  const form = useRecordForm(entity, { record, preset });
  const isSaved = useRef(false);

  usePreventRemove(form.dirty, async ({ data }) => {
    if (isSaved.current || (await form.confirmDiscard())) navigation.dispatch(data.action);
  });

  async function submit() {
    const saved = await form.save();
    if (!saved) return;
    isSaved.current = true;
    if (record) navigation.goBack();
    else navigation.replace(ROUTES[entity].detail, { id: saved.id });
  }

  return (
    <Screen
      back
      title={record ? t("editor.title", { name: record.name }) : t(`new.${groupOf(entity, form.values)}`)}
      footer={<Button label={t("save")} busy={form.busy} onPress={submit} />}
    >
      <Card>
        <RecordFields entity={entity} form={form} />
      </Card>
    </Screen>
  );
}

/** Edits the record `id`. Without one it creates a record, which `kind` and `customerId` prefill. */
export default function RecordEditor({ entity, id, kind, customerId = null }) {
  const { user } = useViewer();
  const { data: record, loading } = useRecord(entity, id);
  const isBarred = entity === "project" && editableProjectFields(user, record).length === 0;
  if ((id && !record) || isBarred) return <Unavailable back entity={entity} loading={loading} />;
  const preset = { kind: RESOURCE_KINDS.includes(kind) ? kind : "equipment", customerId };
  return <Form key={id} entity={entity} record={record} preset={preset} />;
}
