import { useTranslation } from "react-i18next";
import WelcomePage from "../../components/account/WelcomePage";
import Button from "../../components/common/Button";
import { restartApp, takeOverStorage } from "../../libs/host";

const REMEDIES = { otherTab: takeOverStorage, storageFailed: restartApp };

/** Shown until the local store is open, with the reason if it cannot be. */
export default function StartupScreen({ obstacle }) {
  const { t } = useTranslation("account", { keyPrefix: "startup" });
  if (!obstacle) return <WelcomePage />;
  const remedy = REMEDIES[obstacle];
  return (
    <WelcomePage title={t(`${obstacle}.title`)} text={t(`${obstacle}.text`)}>
      {remedy ? <Button pill label={t(`${obstacle}.action`)} onPress={() => remedy()} /> : null}
    </WelcomePage>
  );
}
