import { LIMITS, canMessage, directOpening } from "@fieldplan/domain";
import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { personOptions } from "../../helpers/messages/wording";
import useChatSave from "../../hooks/messages/useChatSave";
import useWording from "../../hooks/messages/useWording";
import useRecords from "../../hooks/store/useRecords";
import useReplica from "../../hooks/store/useReplica";
import useViewer from "../../hooks/store/useViewer";
import Button from "../common/Button";
import PickerSheet from "../common/PickerSheet";
import TextField from "../common/TextField";

export default function StartSheet({ onClose, onStarted }) {
  const { t } = useTranslation("messages");
  const replica = useReplica();
  const save = useChatSave();
  const wording = useWording();
  const { user } = useViewer();
  const { data: people } = useRecords("user");
  const [groupId] = useState(() => replica.newId());
  const [ids, setIds] = useState([]);
  const [title, setTitle] = useState("");
  const isGroup = ids.length > 1;
  const options = useMemo(
    () =>
      personOptions(
        people.filter((person) => canMessage(user, person)),
        wording,
      ),
    [people, user, wording],
  );

  async function start() {
    const change = isGroup
      ? { entity: "conversation", id: groupId, fields: { memberIds: [user.id, ...ids], title } }
      : directOpening(user, ids[0]);
    if (!(await save([change]))) return;
    onClose();
    onStarted(change.id);
  }

  return (
    <PickerSheet
      multiple
      title={t("start.title")}
      subtitle={t("start.hint")}
      emptyText={t("start.nobody")}
      options={options}
      value={ids}
      onChange={setIds}
      onClose={onClose}
      footer={
        <>
          {isGroup ? (
            <TextField label={t("start.name")} value={title} onChange={setTitle} maxLength={LIMITS.name} />
          ) : null}
          <Button
            label={isGroup ? t("start.group", { count: ids.length + 1 }) : t("start.direct")}
            disabled={ids.length === 0}
            onPress={start}
          />
        </>
      }
    />
  );
}
