import { useTranslation } from "react-i18next";
import useSignOut from "../../hooks/account/useSignOut";
import Button from "../common/Button";

export default function SignOutLink() {
  const { t } = useTranslation("account");
  return <Button pill variant="ghost" label={t("signOut.action")} onPress={useSignOut()} />;
}
