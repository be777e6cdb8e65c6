import { LIMITS } from "@fieldplan/domain";
import { useTranslation } from "react-i18next";
import { changePassword } from "../../api/account";
import themedStyles from "../../assets/theme/themedStyles";
import Banner from "../../components/common/Banner";
import Button from "../../components/common/Button";
import Card from "../../components/common/Card";
import Screen from "../../components/common/Screen";
import TextField from "../../components/common/TextField";
import { showToast } from "../../helpers/toast";
import useAccountForm from "../../hooks/account/useAccountForm";
import useReplica from "../../hooks/store/useReplica";

const { passwordMin: min, passwordMax: max } = LIMITS;

export default function PasswordScreen({ navigation }) {
  const { t } = useTranslation("settings");
  const styles = useStyles();
  const replica = useReplica();
  const lengthRule = t("password.length", { min, max });

  const { field, submit, busy, problem } = useAccountForm({
    initial: { current: "", next: "" },
    check: ({ next }) => ({ next: (next.length < min || next.length > max) && lengthRule }),
    fieldOf: { wrong_credentials: "current" },
    describe: ({ code }) =>
      t([`password.errors.${code}`, `account:errors.${code}`, "account:errors.unexpected"]),
    async send(passwords) {
      await changePassword(replica, passwords);
      showToast({ tone: "success", text: t("password.changed") });
      if (navigation.isFocused()) navigation.goBack();
    },
  });

  return (
    <Screen back title={t("password.title")}>
      <Card style={styles.form}>
        <TextField
          secure
          label={t("password.current")}
          autoComplete="current-password"
          {...field("current")}
        />
        <TextField
          secure
          label={t("password.next")}
          hint={lengthRule}
          autoComplete="new-password"
          {...field("next")}
        />
        {problem ? <Banner tone="danger" text={problem} /> : null}
        <Button label={t("save")} busy={busy} onPress={submit} />
      </Card>
    </Screen>
  );
}

const useStyles = themedStyles(({ space }) => ({ form: { gap: space.gutter } }));
