import {
  SLIP_FIELDS,
  TIME_FIELDS,
  canSetEventField,
  editedValues,
  isSigned,
  sameValue,
  typeHasField,
  withFields,
} from "@fieldplan/domain";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { errorsByField } from "../../helpers/problems";
import useReplica from "../store/useReplica";
import useViewer from "../store/useViewer";
import { saveEvent, touchedIn } from "./eventChanges";
import useDraftWriter from "./useDraftWriter";

const NO_REFUSAL = { problems: [], clashes: [] };
const JUDGED_BY_TIME = [...TIME_FIELDS, "resourceIds", "assigneeIds", "hours"];

function isAnsweredBy(touched, { field = "" }) {
  const [name, key] = field.split(".");
  if (name === "customValues") return Object.hasOwn(touched.customValues ?? {}, key);
  return "type" in touched || name in touched || ("start" in touched && JUDGED_BY_TIME.includes(name));
}

/**
 * The editor's state, from what `editorStart` gave. Its parts read `values`, `errors` and `problems`, ask
 * `shows(field)` and `locks(field)`, and write with `set(patch)`.
 */
export default function useEventForm(start, onSaved) {
  const { t } = useTranslation("events");
  const replica = useReplica();
  const { user } = useViewer();
  const { before = null, initial, draft } = start;
  const baseVersion = draft?.baseVersion ?? start.baseVersion;
  const untouched = { values: initial, repeat: null, scope: "one" };
  const [state, setState] = useState(() =>
    draft ? { ...draft.choices, values: withFields(initial, draft.fields) } : untouched,
  );
  const [refused, setRefused] = useState(NO_REFUSAL);
  const [attempts, setAttempts] = useState(0);
  const [saving, setSaving] = useState(false);
  const latest = useRef(state);
  const busy = useRef(false);
  const drafts = useDraftWriter(start.draftKey);

  function update(changes) {
    const next = { ...latest.current, ...changes };
    const touched = touchedIn(latest.current.values, next.values);
    const isAnswered = (problem) =>
      isAnsweredBy(touched, problem) || ("repeat" in changes && problem.field?.startsWith("repeat"));
    latest.current = next;
    setState(next);
    setRefused(({ problems }) => ({
      problems: problems.filter((problem) => !isAnswered(problem)),
      clashes: [],
    }));
    const { values, ...choices } = next;
    const fields = before ? touchedIn(initial, values) : values;
    drafts.write(
      sameValue(next, untouched) ? null : { fields, choices, baseVersion, prefill: start.prefill },
    );
  }

  async function save(skippedDays = []) {
    if (busy.current) return;
    busy.current = true;
    setSaving(true);
    drafts.flush();
    const outcome = await saveEvent(replica, { ...start, baseVersion }, latest.current, skippedDays).catch(
      (error) => {
        console.warn(error);
        return { ...NO_REFUSAL, problems: [{ code: "failed", message: t("editor.failed") }] };
      },
    );
    if (outcome.records) return onSaved(outcome.records);
    busy.current = false;
    setSaving(false);
    setRefused(outcome);
    setAttempts((count) => count + 1);
  }

  const allows = (field) => canSetEventField(user, field, before);
  return {
    ...state,
    ...refused,
    id: start.id,
    before,
    attempts,
    saving,
    errors: errorsByField(refused.problems),
    shows: (field) => typeHasField(state.values.type, field) && allows(field),
    locks: (field) => isSigned(before) && SLIP_FIELDS.includes(field),
    set: (patch) => update({ values: editedValues(latest.current.values, patch, user) }),
    setRepeat: (repeat) => update({ repeat }),
    setScope: (scope) => update({ scope }),
    save,
    async discardDraft() {
      drafts.flush();
      await replica.setDraft(start.draftKey, null);
    },
  };
}
