import { useTranslation } from "react-i18next";
import { showToast } from "../../helpers/toast";
import useConfirm from "../common/useConfirm";
import useReplica from "../store/useReplica";

/** Signs out after asking. The question becomes a warning when work exists only on this device. */
export default function useSignOut() {
  const { t } = useTranslation("account");
  const confirm = useConfirm();
  const replica = useReplica();

  return async function signOut() {
    const count = replica.status.pending + replica.status.refused;
    const question =
      count > 0
        ? {
            title: t("signOut.unsentTitle"),
            message: t("signOut.unsent", { count }),
            confirmLabel: t("signOut.discard"),
            danger: true,
          }
        : { title: t("signOut.title"), message: t("signOut.message"), confirmLabel: t("signOut.action") };
    if (!(await confirm(question))) return;
    try {
      await replica.signOut();
    } catch {
      showToast({ tone: "danger", text: t("signOut.failed") });
    }
  };
}
