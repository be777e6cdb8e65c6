import { LIMITS, fieldKinds } from "@fieldplan/domain";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { setPassword } from "../../api/admin";
import { problemText } from "../../helpers/problems";
import useReplica from "../../hooks/store/useReplica";
import useViewer from "../../hooks/store/useViewer";
import Banner from "../common/Banner";
import Button from "../common/Button";
import IconRow from "../common/IconRow";
import Sheet from "../common/Sheet";
import TextField from "../common/TextField";

export default function NewPasswordSheet({ user, onClose }) {
  const { t } = useTranslation("admin");
  const replica = useReplica();
  const { company } = useViewer();
  const [typed, setTyped] = useState("");
  const [{ busy, error, password }, setOutcome] = useState({});

  async function submit() {
    const { value, problem } = fieldKinds.readValue(
      fieldKinds.password.optional(),
      "password",
      typed || undefined,
    );
    if (problem) return setOutcome({ error: problemText(problem) });
    setOutcome({ busy: true });
    try {
      setOutcome({ password: await setPassword(replica, user.id, value) });
    } catch ({ code }) {
      setOutcome({ error: t([`errors.${code}`, "account:errors.unexpected"]) });
    }
  }

  return (
    <Sheet
      title={t("password.title", { name: user.displayName })}
      onClose={onClose}
      footer={
        password ? (
          <Button label={t("done")} onPress={onClose} />
        ) : (
          <Button label={t("password.set")} busy={busy} onPress={submit} />
        )
      }
    >
      {password ? (
        <>
          <Banner tone="success" text={t("password.passOn")} />
          <IconRow icon="business-outline" label={t("password.code")} value={company.code} />
          <IconRow icon="mail-outline" label={t("user.email")} value={user.email} />
          <IconRow icon="key-outline" label={t("password.label")} value={password} />
        </>
      ) : (
        <TextField
          secure
          label={t("password.label")}
          hint={t("password.hint", { min: LIMITS.passwordMin })}
          autoComplete="new-password"
          value={typed}
          error={error}
          onChange={setTyped}
        />
      )}
    </Sheet>
  );
}
