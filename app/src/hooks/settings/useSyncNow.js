import { useState } from "react";
import { useTranslation } from "react-i18next";
import { showToast } from "../../helpers/toast";
import useReplica from "../store/useReplica";

/** A sync that the user asked for, and so is told how it went. */
export default function useSyncNow() {
  const { t } = useTranslation("settings", { keyPrefix: "data" });
  const replica = useReplica();
  const [busy, setBusy] = useState(false);

  function outcome({ online, pending, refused, storageFull }, finished) {
    if (!online) return { tone: "warning", text: t("unreachable"), detail: t("kept") };
    if (!finished || storageFull || pending + refused > 0) {
      return { tone: "warning", text: t("unfinished"), detail: t("kept") };
    }
    return { tone: "success", text: t("upToDate") };
  }

  async function syncNow() {
    const before = replica.status.lastSyncedAt;
    setBusy(true);
    await replica.sync();
    setBusy(false);
    const { status } = replica;
    if (status.phase === "ready") showToast(outcome(status, status.lastSyncedAt !== before));
  }

  return { syncNow, busy };
}
