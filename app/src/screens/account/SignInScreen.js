import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";
import FirstSync from "../../components/account/FirstSync";
import SignInAgain from "../../components/account/SignInAgain";
import SignInForm from "../../components/account/SignInForm";
import WelcomePage from "../../components/account/WelcomePage";
import Banner from "../../components/common/Banner";

export default function SignInScreen() {
  const { t } = useTranslation("account");
  const phase = useSelector((state) => state.sync.phase);
  const endedBecause = useSelector((state) => state.sync.endedBecause);

  if (phase === "signInAgain") return <SignInAgain />;
  if (phase !== "signedOut") return <FirstSync />;
  return (
    <WelcomePage text={t("tagline")}>
      {endedBecause ? <Banner tone="warning" text={t(`ended.${endedBecause}`)} /> : null}
      <SignInForm />
    </WelcomePage>
  );
}
