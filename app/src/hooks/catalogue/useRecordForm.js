import { ENTITIES, omit, pick, sameValue, touchedFields } from "@fieldplan/domain";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { errorsByField } from "../../helpers/problems";
import { showToast } from "../../helpers/toast";
import useConfirm from "../common/useConfirm";
import useReplica from "../store/useReplica";

/** The state of a form that edits `record`, or without one creates a record that starts from `preset`. */
export default function useRecordForm(entity, { record, preset }) {
  const replica = useReplica();
  const { t } = useTranslation("catalogue");
  const confirm = useConfirm();
  const definition = ENTITIES.get(entity);
  const { defaults, fieldNames } = definition;
  // What the form opened with, so that someone else's edit meanwhile is merged and not undone.
  const [base] = useState(
    () => record ?? { ...defaults, name: "", ...preset, id: replica.newId(), version: 0 },
  );
  const initial = pick(base, fieldNames);
  const [values, setValues] = useState(initial);
  const [errors, setErrors] = useState({});
  const [busy, setBusy] = useState(false);

  function set(name, value) {
    setValues((current) => ({ ...current, [name]: value }));
    setErrors((current) =>
      omit(
        current,
        Object.keys(current).filter((key) => key.split(".")[0] === name),
      ),
    );
  }

  /** The saved record, or undefined when it was refused. */
  async function save() {
    setBusy(true);
    try {
      const fields = record ? touchedFields(definition, initial, values) : values;
      const outcome = await replica.save(entity, base.id, fields, { baseVersion: base.version });
      const found = errorsByField(outcome.problems);
      setErrors(found);
      if (outcome.problems) showToast({ tone: "danger", text: found.form ?? t("editor.notSaved") });
      return outcome.record;
    } finally {
      setBusy(false);
    }
  }

  const confirmDiscard = () =>
    confirm({
      title: t("editor.discardTitle"),
      confirmLabel: t("discard"),
      cancelLabel: t("editor.keep"),
      danger: true,
    });
  const field = (name) => ({
    value: values[name],
    error: errors[name],
    onChange: (value) => set(name, value),
  });
  return {
    record,
    values,
    errors,
    busy,
    dirty: !sameValue(initial, values),
    field,
    set,
    save,
    confirmDiscard,
  };
}
