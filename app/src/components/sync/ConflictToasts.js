import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { AppState } from "react-native";
import { showToast } from "../../helpers/toast";
import useLiveQuery from "../../hooks/store/useLiveQuery";
import useReplica from "../../hooks/store/useReplica";

/** Runs `show` once, as soon as the app is in front of the user. Returns the way to call it off. */
function whenInFront(show) {
  if (AppState.currentState !== "background") return void show();
  const listener = AppState.addEventListener("change", (state) => {
    if (state !== "active") return;
    listener.remove();
    show();
  });
  return () => listener.remove();
}

/** Tells the user that someone else changed what they edited. A notice is kept until it has been shown. */
export default function ConflictToasts() {
  const { t } = useTranslation("sync");
  const replica = useReplica();
  const { data: notices } = useLiveQuery(["notice"], () => replica.notices());

  useEffect(() => {
    const conflicts = notices?.filter((notice) => notice.kind === "conflict") ?? [];
    if (conflicts.length === 0) return undefined;
    return whenInFront(() => {
      const [title, ...others] = new Set(conflicts.map((notice) => notice.title).filter(Boolean));
      const detail = others.length > 0 ? t("conflict.andMore", { title, count: others.length }) : title;
      showToast({ tone: "warning", text: t("conflict.toast"), detail });
      // If this fails the notice stays, and is shown again.
      replica.dismissNotices(conflicts.map((notice) => notice.id)).catch(console.warn);
    });
  }, [notices, replica, t]);

  return null;
}
