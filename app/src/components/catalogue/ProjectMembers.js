import { addedTo, isAssignable, isPartner, isPlanner, unique } from "@fieldplan/domain";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import useQuickSave from "../../hooks/catalogue/useQuickSave";
import useRecords from "../../hooks/store/useRecords";
import useViewer from "../../hooks/store/useViewer";
import Avatar from "../common/Avatar";
import Card from "../common/Card";
import Chip from "../common/Chip";
import IconRow from "../common/IconRow";
import PickerSheet from "../common/PickerSheet";
import Section from "../common/Section";
import Paged from "./Paged";

export default function ProjectMembers({ project: { id, memberIds } }) {
  const { t } = useTranslation("catalogue");
  const { user } = useViewer();
  const { data: users, byId } = useRecords("user");
  const save = useQuickSave("project", id);
  const [chosen, setChosen] = useState(null);
  const [opened, setOpened] = useState([]);
  const members = memberIds.map((memberId) => byId.get(memberId)).filter(Boolean);
  const partnerChip = { text: t("project.partner"), tone: "violet" };
  const options = () =>
    users
      .filter((person) => isAssignable(person) || memberIds.includes(person.id))
      .map((person) => ({
        id: person.id,
        label: person.displayName,
        chip: isPartner(person) ? partnerChip : undefined,
      }))
      .sort((a, b) => a.label.localeCompare(b.label));

  function manage() {
    setOpened(memberIds);
    setChosen(memberIds);
  }

  /** Applies only what was ticked, so that a colleague's change meanwhile stays. */
  async function finish() {
    setChosen(null);
    const removed = addedTo(chosen, opened);
    const kept = memberIds.filter((memberId) => !removed.includes(memberId));
    await save({ memberIds: unique([...kept, ...addedTo(opened, chosen)]) });
  }

  return (
    <Section
      title={t("project.members")}
      action={isPlanner(user) && { label: t("project.manage"), onPress: manage }}
    >
      <Paged items={members} emptyText={t("project.noMembers")}>
        {(page) => (
          <Card padded={false}>
            {page.map((member, index) => (
              <IconRow
                key={member.id}
                divider={index > 0}
                label={member.displayName}
                left={<Avatar name={member.displayName} size={34} />}
                right={isPartner(member) && <Chip label={partnerChip.text} tone={partnerChip.tone} />}
              />
            ))}
          </Card>
        )}
      </Paged>
      {chosen ? (
        <PickerSheet
          multiple
          title={t("project.members")}
          subtitle={t("project.membersHint")}
          options={options()}
          value={chosen}
          onChange={setChosen}
          onClose={finish}
        />
      ) : null}
    </Section>
  );
}
