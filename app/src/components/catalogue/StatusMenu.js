import { useTranslation } from "react-i18next";
import useQuickSave from "../../hooks/catalogue/useQuickSave";
import ActionMenu from "../common/ActionMenu";

const ICONS = {
  available: "checkmark-circle-outline",
  maintenance: "build-outline",
  retired: "archive-outline",
};

export default function StatusMenu({ resource, statuses, ...menu }) {
  const { t } = useTranslation("catalogue");
  const save = useQuickSave("resource", resource.id);
  return (
    <ActionMenu
      {...menu}
      title={t("resource.changeStatus")}
      actions={statuses.map((status) => ({
        icon: ICONS[status],
        label: t(`status.${status}`),
        detail: t(`resource.means.${status}`),
        onPress: () => save({ status }),
      }))}
    />
  );
}
