import { LIMITS, canMessage, canRemoveMembers, isStaff } from "@fieldplan/domain";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { personOptions } from "../../helpers/messages/wording";
import useConfirm from "../../hooks/common/useConfirm";
import useChatSave from "../../hooks/messages/useChatSave";
import useWording from "../../hooks/messages/useWording";
import useRecords from "../../hooks/store/useRecords";
import useViewer from "../../hooks/store/useViewer";
import Avatar from "../common/Avatar";
import Button from "../common/Button";
import Card from "../common/Card";
import IconButton from "../common/IconButton";
import IconRow from "../common/IconRow";
import PickerSheet from "../common/PickerSheet";
import Sheet from "../common/Sheet";
import TextField from "../common/TextField";

export default function GroupSheet({ conversation, onClose, onLeft }) {
  const { t } = useTranslation("messages");
  const save = useChatSave();
  const confirm = useConfirm();
  const wording = useWording();
  const { user } = useViewer();
  const { data: people, byId } = useRecords("user");
  const [title, setTitle] = useState(conversation.title);
  const [joiningIds, setJoiningIds] = useState(null);
  const { id, memberIds } = conversation;
  const edit = (fields) => save([{ entity: "conversation", id, fields }]);

  async function remove(memberId) {
    const question = {
      title: t("group.removeAsk", { name: wording.nameOf(memberId) }),
      message: t("group.removeHint"),
    };
    if (await confirm({ ...question, confirmLabel: t("group.remove"), danger: true }))
      await edit({ removeMemberIds: [memberId] });
  }

  async function leave() {
    const question = { title: t("group.leaveAsk"), message: t("group.leaveHint") };
    if (!(await confirm({ ...question, confirmLabel: t("group.leave"), danger: true }))) return;
    onClose();
    if (await edit({ removeMemberIds: [user.id] })) onLeft();
  }

  if (joiningIds) {
    const mayJoin = (person) => isStaff(person) && canMessage(user, person) && !memberIds.includes(person.id);
    const add = async () => (await edit({ addMemberIds: joiningIds })) && setJoiningIds(null);
    return (
      <PickerSheet
        multiple
        title={t("group.add")}
        subtitle={t("group.addHint")}
        emptyText={t("group.everyoneIn")}
        options={personOptions(people.filter(mayJoin), wording)}
        value={joiningIds}
        onChange={setJoiningIds}
        onClose={() => setJoiningIds(null)}
        footer={<Button label={t("add")} disabled={joiningIds.length === 0} onPress={add} />}
      />
    );
  }

  const rename = () => edit({ title });
  return (
    <Sheet title={t("group.details")} onClose={onClose}>
      <TextField
        label={t("group.name")}
        value={title}
        onChange={setTitle}
        maxLength={LIMITS.name}
        onSubmitEditing={rename}
      />
      {title.trim() === conversation.title ? null : <Button label={t("group.rename")} onPress={rename} />}
      <Card padded={false}>
        <IconRow icon="person-add-outline" label={t("group.add")} onPress={() => setJoiningIds([])} />
        {memberIds.map((memberId) => (
          <IconRow
            key={memberId}
            divider
            left={<Avatar name={byId.get(memberId)?.displayName} size={34} />}
            label={wording.nameOf(memberId)}
            detail={wording.outsiderMark(byId.get(memberId))?.text}
            right={
              memberId !== user.id && canRemoveMembers(user, conversation) ? (
                <IconButton
                  icon="remove-circle-outline"
                  label={t("removeNamed", { name: wording.nameOf(memberId) })}
                  onPress={() => remove(memberId)}
                />
              ) : null
            }
          />
        ))}
      </Card>
      <Button variant="danger" icon="exit-outline" label={t("group.leave")} onPress={leave} />
    </Sheet>
  );
}
