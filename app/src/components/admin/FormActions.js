import { useTranslation } from "react-i18next";
import Banner from "../common/Banner";
import Button from "../common/Button";

/** The foot of a `useRecordForm` form. */
export default function FormActions({ form, onSave = form.save }) {
  const { t } = useTranslation("admin");
  return (
    <>
      {form.problem ? <Banner tone="danger" text={form.problem} /> : null}
      <Button label={t("save")} busy={form.busy} onPress={() => onSave()} />
    </>
  );
}
