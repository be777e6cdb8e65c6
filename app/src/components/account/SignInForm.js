import { useTranslation } from "react-i18next";
import useSignIn from "../../hooks/account/useSignIn";
import Banner from "../common/Banner";
import Button from "../common/Button";
import TextField from "../common/TextField";

const AS_TYPED = { autoCapitalize: "none", autoCorrect: false, spellCheck: false, enterKeyHint: "next" };

export default function SignInForm({ account }) {
  const { t } = useTranslation("account");
  const { field, submit, busy, problem, asksForServer } = useSignIn(account);
  return (
    <>
      {asksForServer ? (
        <TextField
          pill
          label={t("server")}
          placeholder={t("serverExample")}
          inputMode="url"
          {...AS_TYPED}
          {...field("server")}
        />
      ) : null}
      {account ? null : (
        <>
          <TextField pill label={t("companyCode")} {...AS_TYPED} {...field("companyCode")} />
          <TextField
            pill
            label={t("email")}
            inputMode="email"
            autoComplete="username"
            {...AS_TYPED}
            {...field("email")}
          />
        </>
      )}
      <TextField
        pill
        secure
        label={t("password")}
        autoComplete="current-password"
        enterKeyHint="go"
        {...field("password")}
      />
      {problem ? <Banner tone="danger" text={problem} /> : null}
      <Button pill label={t("signIn")} busy={busy} onPress={submit} />
    </>
  );
}
