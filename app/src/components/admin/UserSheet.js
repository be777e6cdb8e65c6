import { ROLES, formatInstant, isCustomer, isStaff, unique } from "@fieldplan/domain";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { listDevices } from "../../api/admin";
import useRecordForm from "../../hooks/admin/useRecordForm";
import useConfirm from "../../hooks/common/useConfirm";
import useDirectory from "../../hooks/store/useDirectory";
import useRecords from "../../hooks/store/useRecords";
import useReplica from "../../hooks/store/useReplica";
import Button from "../common/Button";
import ChoiceField from "../common/ChoiceField";
import PickerField from "../common/PickerField";
import Sheet from "../common/Sheet";
import SwitchField from "../common/SwitchField";
import TagsField from "../common/TagsField";
import TextField from "../common/TextField";
import FormActions from "./FormActions";
import { namedOptions, optionsOf } from "./options";

export default function UserSheet({ user, onClose, onSetPassword }) {
  const { t } = useTranslation("admin");
  const replica = useReplica();
  const confirm = useConfirm();
  const { users, teams, zone } = useDirectory();
  const customers = useRecords("customer").data;
  const customerOptions = useMemo(() => optionsOf(customers), [customers]);
  const form = useRecordForm("user", user, onClose);
  const { field, values, changed, isNew } = form;

  async function confirmDeactivation() {
    const describe = ({ deviceName, lastSeenAt }) =>
      `${deviceName || t("seats.unnamed")}: ${t("seats.lastSynced", { when: formatInstant(lastSeenAt, zone) })}`;
    const lastSyncs = await listDevices(replica).then(
      (devices) =>
        devices
          .filter(({ userId }) => userId === user.id)
          .map(describe)
          .join("\n") || t("users.noDevices"),
      () => t("users.devicesUnknown"),
    );
    return confirm({
      title: t("users.deactivateTitle", { name: user.displayName }),
      message: `${t("users.deactivateMessage")}\n\n${lastSyncs}`,
      confirmLabel: t("users.deactivate"),
      danger: true,
    });
  }

  async function save() {
    if (changed.active === false && !(await confirmDeactivation())) return;
    await form.save(
      changed.role && {
        ...(!isStaff(values) && { teamId: null }),
        ...(!isCustomer(values) && { customerId: null }),
      },
    );
  }

  return (
    <Sheet
      tall
      title={isNew ? t("users.add") : user.displayName}
      onClose={form.close}
      footer={<FormActions form={form} onSave={save} />}
    >
      <TextField {...field("displayName")} autoCapitalize="words" />
      <TextField {...field("email")} inputMode="email" autoCapitalize="none" autoCorrect={false} />
      <ChoiceField {...field("role")} options={namedOptions(t, "roles", ROLES)} />
      {isStaff(values) ? (
        <ChoiceField
          {...field("teamId")}
          clearable
          placeholder={t("none")}
          options={optionsOf([...teams.values()])}
        />
      ) : null}
      {isCustomer(values) ? (
        <PickerField {...field("customerId")} options={customerOptions} />
      ) : (
        <TagsField
          {...field("skills")}
          suggestions={unique([...users.values()].flatMap(({ skills }) => skills ?? []))}
        />
      )}
      <TextField {...field("phone")} inputMode="tel" />
      {isNew ? null : (
        <>
          <SwitchField {...field("active")} hint={t("users.activeHint")} />
          <Button variant="secondary" icon="key-outline" label={t("password.set")} onPress={onSetPassword} />
          <Button variant="ghost" icon="trash-outline" label={t("delete")} onPress={form.remove} />
        </>
      )}
    </Sheet>
  );
}
