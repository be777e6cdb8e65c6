import { groupBy, teamIdOf } from "@fieldplan/domain";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import RecordList from "../../components/admin/RecordList";
import TeamSheet from "../../components/admin/TeamSheet";
import { byLabel } from "../../components/admin/options";
import useDirectory from "../../hooks/store/useDirectory";

export default function TeamsScreen() {
  const { t } = useTranslation("admin");
  const { users, teams } = useDirectory();
  const [editing, setEditing] = useState(null);
  const members = groupBy(
    [...users.values()].filter(({ active }) => active),
    teamIdOf,
  );
  const rowOf = ({ id, name, leadId }) => ({
    id,
    label: name,
    icon: "people-outline",
    detail: [t("teams.members", { count: members.get(id)?.length ?? 0 }), users.get(leadId)?.displayName]
      .filter(Boolean)
      .join(" · "),
    chip: !leadId && { label: t("teams.noLead"), tone: "warning" },
  });
  return (
    <RecordList
      section="teams"
      rows={[...teams.values()].map(rowOf).sort(byLabel)}
      onOpen={(id) => setEditing(teams.get(id) ?? {})}
    >
      {editing ? (
        <TeamSheet team={editing} members={members.get(editing.id) ?? []} onClose={() => setEditing(null)} />
      ) : null}
    </RecordList>
  );
}
