import { useTranslation } from "react-i18next";
import EmptyState from "../common/EmptyState";
import Screen from "../common/Screen";

export default function MissingEvent({ reason }) {
  const { t } = useTranslation("events");
  return (
    <Screen back title={t("event")}>
      <EmptyState icon="calendar-clear-outline" title={t(`${reason}.title`)} text={t(`${reason}.text`)} />
    </Screen>
  );
}
