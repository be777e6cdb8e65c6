import { useTranslation } from "react-i18next";
import EmptyState from "../common/EmptyState";

/** What stands in for events when there are none, or when `error` kept them from being read. */
export default function NoEvents({ error, ...rest }) {
  const { t } = useTranslation("schedule");
  if (error)
    return (
      <EmptyState icon="alert-circle-outline" title={t("readFailed")} text={t("readFailedHint")} {...rest} />
    );
  return <EmptyState icon="calendar-clear-outline" title={t("empty")} {...rest} />;
}
