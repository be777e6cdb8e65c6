import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";
import Banner from "../common/Banner";
import SignInForm from "./SignInForm";
import SignOutLink from "./SignOutLink";
import WelcomePage from "./WelcomePage";

/** The server wants the password again. The device still holds everything, unsent work included. */
export default function SignInAgain() {
  const { t } = useTranslation("account");
  const { user, companyCode, serverUrl, pending, refused } = useSelector((state) => state.sync);
  const count = pending + refused;
  return (
    <WelcomePage title={t("again.title")} text={t("again.text", { email: user.email })}>
      {count > 0 ? <Banner icon="shield-checkmark-outline" text={t("again.kept", { count })} /> : null}
      <SignInForm account={{ serverUrl, companyCode, email: user.email }} />
      <SignOutLink />
    </WelcomePage>
  );
}
