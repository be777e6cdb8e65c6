import { canMessage, directOpening, isDirect } from "@fieldplan/domain";
import { useTranslation } from "react-i18next";
import { newMessage } from "../../helpers/messages/newMessage";
import { personOptions } from "../../helpers/messages/wording";
import { showToast } from "../../helpers/toast";
import useChatSave from "../../hooks/messages/useChatSave";
import useConversations from "../../hooks/messages/useConversations";
import useWording from "../../hooks/messages/useWording";
import useRecords from "../../hooks/store/useRecords";
import useReplica from "../../hooks/store/useReplica";
import useViewer from "../../hooks/store/useViewer";
import PickerSheet from "../common/PickerSheet";

/** Sends `link` as a card, to a group or to one person. */
export default function ShareSheet({ link, onClose, onOpen }) {
  const { t } = useTranslation("messages");
  const replica = useReplica();
  const save = useChatSave();
  const wording = useWording();
  const { user } = useViewer();
  const { data: people, byId } = useRecords("user");
  const groups = (useConversations() ?? [])
    .filter(({ conversation }) => !isDirect(conversation))
    .map(({ conversation }) => ({
      id: conversation.id,
      label: wording.titleOf(conversation),
      detail: t("thread.members", { count: conversation.memberIds.length }),
      chip: wording.outsiderMark(wording.outsidersIn(conversation)[0]),
    }));
  const options = [
    ...groups,
    ...personOptions(
      people.filter((person) => canMessage(user, person)),
      wording,
    ),
  ];

  async function share(id) {
    const openings = byId.has(id) ? [directOpening(user, id)] : [];
    const conversationId = openings[0]?.id ?? id;
    if (!(await save([...openings, newMessage(replica, { conversationId, link })]))) return;
    const name = options.find((option) => option.id === id).label;
    showToast({ tone: "success", text: t("work.shared", { name }), onPress: () => onOpen(conversationId) });
  }

  return (
    <PickerSheet
      title={t("work.share")}
      emptyText={t("start.nobody")}
      options={options}
      onChange={share}
      onClose={onClose}
    />
  );
}
