import { ENTITIES, formatSpan, isBlank, labelOf } from "@fieldplan/domain";
import { useTranslation } from "react-i18next";
import useLiveQuery from "../store/useLiveQuery";
import useViewer from "../store/useViewer";

/** What was typed into a refused item, as `{ label, text }` lines with names in place of ids. */
export default function useTypedValues({ entity, record, fields, changes }) {
  const { t, i18n } = useTranslation("sync", { keyPrefix: "field" });
  const { zone } = useViewer();

  async function textOf(replica, field, value) {
    const target = ENTITIES.get(entity).references[field];
    if (target) return (await replica.getMany(target, [value].flat())).map(labelOf).join(", ");
    return field.toLowerCase().endsWith("status") ? value.replace("_", " ") : String(value);
  }

  async function read(replica) {
    const lines = record.start ? [{ label: t("when"), text: formatSpan(record, zone) }] : [];
    // Every change counts: a later one may have typed over an earlier one's text.
    for (const change of changes)
      for (const [field, value] of Object.entries(change.fields))
        if (!isBlank(value) && i18n.exists(`sync:field.${field}`))
          lines.push({ label: t(field), text: await textOf(replica, field, value) });
    const defs = replica.directory.fieldDefsOf(record.type ?? entity);
    for (const [key, value] of Object.entries(fields.customValues ?? {})) {
      const text = typeof value === "boolean" ? t(value ? "yes" : "no") : String(value ?? "");
      lines.push({ label: defs.find((def) => def.key === key)?.label ?? key, text });
    }
    if (fields.slip) lines.push({ label: t("signedBy"), text: fields.slip.signerName });
    return [
      ...new Map(
        lines.filter(({ text }) => text).map((line) => [`${line.label}/${line.text}`, line]),
      ).values(),
    ];
  }

  return useLiveQuery([], read, [entity, record.id, changes.length]).data ?? [];
}
