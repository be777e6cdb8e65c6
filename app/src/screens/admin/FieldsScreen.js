import { useState } from "react";
import { useTranslation } from "react-i18next";
import FieldSheet from "../../components/admin/FieldSheet";
import RecordList from "../../components/admin/RecordList";
import useDirectory from "../../hooks/store/useDirectory";

export default function FieldsScreen() {
  const { t } = useTranslation("admin");
  const { fieldDefs } = useDirectory();
  const [editing, setEditing] = useState(null);
  const defs = [...fieldDefs.values()].sort(
    (a, b) => a.eventType.localeCompare(b.eventType) || a.position - b.position,
  );
  const rows = defs.map(({ id, label, eventType, kind, required, archived }) => ({
    id,
    label,
    icon: "options-outline",
    detail: `${t(`owners.${eventType}`)} · ${t(`kinds.${kind}`)}`,
    chip: archived
      ? { label: t("customFieldDef.archived") }
      : required && { label: t("customFieldDef.required"), tone: "accent" },
  }));
  const blank = {
    eventType: "appointment",
    kind: "text",
    position: Math.max(0, ...defs.map(({ position }) => position)) + 1,
  };
  return (
    <RecordList section="fields" rows={rows} onOpen={(id) => setEditing(fieldDefs.get(id) ?? blank)}>
      {editing ? <FieldSheet def={editing} onClose={() => setEditing(null)} /> : null}
    </RecordList>
  );
}
