import { useTranslation } from "react-i18next";
import EmptyState from "../common/EmptyState";
import Screen from "../common/Screen";
import Spinner from "../common/Spinner";

/** Stands in for a record that is still loading, or is not on this device. */
export default function Unavailable({ entity, loading, back }) {
  const { t } = useTranslation("catalogue");
  return (
    <Screen back={back} title={t(`kinds.${entity}`)}>
      {loading ? (
        <Spinner />
      ) : (
        <EmptyState icon="eye-off-outline" title={t("gone.title")} text={t("gone.text")} />
      )}
    </Screen>
  );
}
