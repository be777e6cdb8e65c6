import { IMPORT_KINDS } from "@fieldplan/domain";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import ImportPreview from "../../components/admin/ImportPreview";
import { namedOptions } from "../../components/admin/options";
import AppText from "../../components/common/AppText";
import Button from "../../components/common/Button";
import Screen from "../../components/common/Screen";
import Segmented from "../../components/common/Segmented";
import useImport from "../../hooks/admin/useImport";

export default function ImportScreen() {
  const { t } = useTranslation("admin");
  const [kind, setKind] = useState(IMPORT_KINDS[0]);
  const { file, plan, isDone, busy, choose, apply } = useImport(kind);
  const count = plan?.problems.length === 0 && !isDone ? plan.added + plan.updated : 0;
  return (
    <Screen
      back
      title={t("import.title")}
      footer={count > 0 && <Button label={t("import.apply", { count })} busy={busy} onPress={apply} />}
    >
      <Segmented
        label={t("import.kind")}
        options={namedOptions(t, "import.kinds", IMPORT_KINDS)}
        value={kind}
        onChange={setKind}
      />
      <AppText tone="secondary">{t(`import.columns.${kind}`)}</AppText>
      <Button
        variant={plan ? "secondary" : "primary"}
        icon="document-outline"
        label={t("import.choose")}
        busy={busy}
        onPress={choose}
      />
      {plan ? <ImportPreview fileName={file.name} plan={plan} isDone={isDone} /> : null}
    </Screen>
  );
}
