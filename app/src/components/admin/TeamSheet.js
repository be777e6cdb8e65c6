import { isPlanner } from "@fieldplan/domain";
import { useTranslation } from "react-i18next";
import useRecordForm from "../../hooks/admin/useRecordForm";
import useRecords from "../../hooks/store/useRecords";
import AppText from "../common/AppText";
import Button from "../common/Button";
import ChoiceField from "../common/ChoiceField";
import Sheet from "../common/Sheet";
import TextField from "../common/TextField";
import FormActions from "./FormActions";
import { optionsOf } from "./options";

export default function TeamSheet({ team, members, onClose }) {
  const { t } = useTranslation("admin");
  const form = useRecordForm("team", team, onClose);
  const leads = useRecords("user").data.filter(
    (user) => (isPlanner(user) && user.active) || user.id === team.leadId,
  );
  return (
    <Sheet title={team.name ?? t("teams.add")} onClose={form.close} footer={<FormActions form={form} />}>
      <TextField {...form.field("name")} />
      <ChoiceField
        {...form.field("leadId")}
        clearable
        placeholder={t("none")}
        hint={t("teams.leadHint")}
        options={optionsOf(leads, "displayName")}
      />
      {members.length > 0 ? (
        <AppText>{members.map(({ displayName }) => displayName).join(", ")}</AppText>
      ) : null}
      <AppText variant="caption">{t("teams.membersHint")}</AppText>
      {form.isNew ? null : (
        <Button variant="ghost" icon="trash-outline" label={t("delete")} onPress={form.remove} />
      )}
    </Sheet>
  );
}
