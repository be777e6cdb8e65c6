import { useTranslation } from "react-i18next";
import { showToast } from "../../helpers/toast";
import useConfirm from "../../hooks/common/useConfirm";
import useLiveQuery from "../../hooks/store/useLiveQuery";
import useReplica from "../../hooks/store/useReplica";
import IconRow from "../common/IconRow";

/** Rows for Settings. */
export default function StorageRows() {
  const { t } = useTranslation("fieldwork");
  const replica = useReplica();
  const confirm = useConfirm();
  const { data: usage } = useLiveQuery(["media", "event", "message"], ({ media }) => media.usage());
  if (!usage) return null;

  const size = (bytes) => t("storage.megabytes", { size: Math.ceil(bytes / 1e5) / 10 });
  async function clear() {
    if (
      !(await confirm({
        title: t("storage.clear"),
        message: t("storage.clearText"),
        confirmLabel: t("clear"),
      }))
    )
      return;
    await replica.media.clearDownloads();
    showToast({ text: t("storage.cleared"), tone: "success" });
  }

  return (
    <>
      <IconRow
        divider
        icon="pie-chart-outline"
        tone="info"
        label={t("storage.used")}
        value={size(usage.records + usage.pictures)}
        detail={t("storage.pictures", { size: size(usage.pictures) })}
      />
      {usage.clearable > 0 ? (
        <IconRow
          divider
          icon="images-outline"
          tone="neutral"
          label={t("storage.clear")}
          detail={t("storage.frees", { size: size(usage.clearable) })}
          onPress={clear}
        />
      ) : null}
    </>
  );
}
