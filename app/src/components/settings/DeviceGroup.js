import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";
import { fixedServerUrl } from "../../libs/host";
import Card from "../common/Card";
import IconRow from "../common/IconRow";
import Section from "../common/Section";
import StorageRows from "../fieldwork/StorageRows";
import SyncNowRow from "./SyncNowRow";

export default function DeviceGroup() {
  const { t } = useTranslation("settings");
  const serverUrl = useSelector((state) => state.sync.serverUrl);
  return (
    <Section title={t("data.title")}>
      <Card padded={false}>
        <SyncNowRow />
        <StorageRows />
        {fixedServerUrl ? null : (
          <IconRow divider icon="server-outline" tone="neutral" label={t("data.server")} value={serverUrl} />
        )}
      </Card>
    </Section>
  );
}
