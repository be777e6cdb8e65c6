import { ENTITIES, sameValue } from "@fieldplan/domain";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { errorsByField } from "../../helpers/problems";
import useConfirm from "../common/useConfirm";
import useReplica from "../store/useReplica";

/**
 * Edits `record`, or creates one from it when it has no id. Only edited fields are saved, so that someone
 * else's change to the others stands. Labels come from `admin:<entity>.<field>`.
 */
export default function useRecordForm(entity, record, onClose) {
  const { t } = useTranslation("admin");
  const replica = useReplica();
  const confirm = useConfirm();
  const [id] = useState(() => record.id ?? replica.newId());
  const [edits, setEdits] = useState({});
  const [errors, setErrors] = useState({});
  const [busy, setBusy] = useState(false);
  const isNew = !record.id;
  const initial = { ...ENTITIES.get(entity).defaults, ...record };
  const values = { ...initial, ...edits };
  const changed = Object.fromEntries(
    Object.entries(edits).filter(([name, value]) => !sameValue(value, initial[name])),
  );

  const field = (name) => ({
    label: t(`${entity}.${name}`),
    value: values[name] ?? (ENTITIES.get(entity).required.includes(name) ? "" : null),
    error: errors[name],
    onChange(value) {
      setEdits((others) => ({ ...others, [name]: value }));
      setErrors((others) => ({ ...others, [name]: undefined }));
    },
  });

  async function write(fields, op) {
    setBusy(true);
    const outcome = await replica
      .save(entity, id, fields, { op, baseVersion: record.version })
      .finally(() => setBusy(false));
    setErrors(errorsByField(outcome.problems));
    if (!outcome.problems) onClose(outcome.record);
  }

  async function remove() {
    const title = t("deleteTitle", { name: record.name ?? record.displayName });
    if (await confirm({ title, confirmLabel: t("delete"), danger: true })) await write({}, "delete");
  }

  async function close() {
    const isEdited = Object.keys(changed).length > 0;
    const question = {
      title: t("discardTitle"),
      confirmLabel: t("discard"),
      cancelLabel: t("keepEditing"),
      danger: true,
    };
    if (!isEdited || (await confirm(question))) onClose();
  }

  const save = (implied) => write({ ...(isNew && record), ...changed, ...implied });
  return { isNew, values, changed, field, problem: errors.form, busy, save, remove, close };
}
