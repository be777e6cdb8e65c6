import { teamIdOf } from "@fieldplan/domain";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import NewPasswordSheet from "../../components/admin/NewPasswordSheet";
import RecordList from "../../components/admin/RecordList";
import UserSheet from "../../components/admin/UserSheet";
import { byLabel } from "../../components/admin/options";
import useDirectory from "../../hooks/store/useDirectory";

export default function UsersScreen() {
  const { t } = useTranslation("admin");
  const { users, teams } = useDirectory();
  const [editing, setEditing] = useState(null);
  const [passwordFor, setPasswordFor] = useState(null);
  const rowOf = (user) => ({
    id: user.id,
    label: user.displayName,
    detail: [t(`roles.${user.role}`), teams.get(teamIdOf(user))?.name, user.email]
      .filter(Boolean)
      .join(" · "),
    chip: !user.active && { label: t("users.deactivated") },
  });

  function close(saved) {
    if (saved && !editing.id) setPasswordFor(saved);
    setEditing(null);
  }

  return (
    <RecordList
      section="users"
      rows={[...users.values()].map(rowOf).sort(byLabel)}
      onOpen={(id) => setEditing(users.get(id) ?? { role: "employee" })}
    >
      {editing ? (
        <UserSheet user={editing} onClose={close} onSetPassword={() => setPasswordFor(editing)} />
      ) : null}
      {passwordFor ? <NewPasswordSheet user={passwordFor} onClose={() => setPasswordFor(null)} /> : null}
    </RecordList>
  );
}
