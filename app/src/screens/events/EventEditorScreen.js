import { canEditEvent } from "@fieldplan/domain";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import Screen from "../../components/common/Screen";
import Spinner from "../../components/common/Spinner";
import EventEditor from "../../components/events/editor/EventEditor";
import MissingEvent from "../../components/events/MissingEvent";
import editorStart from "../../hooks/events/editorStart";
import useDirectory from "../../hooks/store/useDirectory";
import useLiveQuery from "../../hooks/store/useLiveQuery";
import useViewer from "../../hooks/store/useViewer";

export default function EventEditorScreen({ route }) {
  const { t } = useTranslation("events");
  const { user } = useViewer();
  const directory = useDirectory();
  const { id, prefill, refusalId } = route.params ?? {};
  const [opening, setOpening] = useState({ draftKey: null });
  // It follows no entity: the form stays on the version that it opened on.
  const {
    data: start,
    loading,
    error,
  } = useLiveQuery([], (replica) => editorStart(replica, { id, prefill, refusalId, ...opening }), [
    id,
    prefill,
    refusalId,
    opening,
  ]);

  if (loading)
    return (
      <Screen back title={t(id ? "editor.edit" : "editor.new")}>
        <Spinner label={t("loading")} />
      </Screen>
    );
  if (!start) return <MissingEvent reason={error ? "unreadable" : "gone"} />;
  if (start.before && !start.refusal && !canEditEvent(user, start.before, directory))
    return <MissingEvent reason="readOnly" />;
  return <EventEditor key={start.draftKey} start={start} onReopen={(draftKey) => setOpening({ draftKey })} />;
}
