import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";
import Banner from "../common/Banner";
import ProgressBar from "../common/ProgressBar";
import SignOutLink from "./SignOutLink";
import WelcomePage from "./WelcomePage";

export default function FirstSync() {
  const { t } = useTranslation("account");
  const { progress, online, storageFull } = useSelector((state) => state.sync);
  return (
    <WelcomePage title={t("firstSync.title")} text={t("firstSync.text")}>
      <ProgressBar label={t("firstSync.title")} value={progress} />
      {storageFull ? <Banner tone="danger" text={t("firstSync.storageFull")} /> : null}
      {online !== false ? null : (
        <Banner tone="warning" icon="cloud-offline-outline" text={t("firstSync.waiting")} />
      )}
      <SignOutLink />
    </WelcomePage>
  );
}
