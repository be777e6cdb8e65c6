import { useTranslation } from "react-i18next";
import Screen from "../../components/common/Screen";
import AccountGroup from "../../components/settings/AccountGroup";
import DefaultViewGroup from "../../components/settings/DefaultViewGroup";
import DeviceGroup from "../../components/settings/DeviceGroup";
import ProfileBlock from "../../components/settings/ProfileBlock";

export default function SettingsScreen() {
  const { t } = useTranslation("settings");
  return (
    <Screen title={t("title")}>
      <ProfileBlock />
      <DefaultViewGroup />
      <DeviceGroup />
      <AccountGroup />
    </Screen>
  );
}
