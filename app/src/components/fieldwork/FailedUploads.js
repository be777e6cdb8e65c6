import { useTranslation } from "react-i18next";
import useReplica from "../../hooks/store/useReplica";
import Banner from "../common/Banner";

export default function FailedUploads({ attachments }) {
  const { t } = useTranslation("fieldwork");
  const replica = useReplica();
  const failed = attachments.filter(({ uploadState }) => uploadState === "failed");
  if (failed.length === 0) return null;
  const retry = { label: t("retry"), onPress: () => failed.forEach(({ id }) => replica.media.retry(id)) };
  return <Banner tone="danger" text={t("upload.failedCount", { count: failed.length })} actions={[retry]} />;
}
