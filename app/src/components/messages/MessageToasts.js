import { useEffect, useRef } from "react";
import { showToast } from "../../helpers/toast";
import useLayout from "../../hooks/common/useLayout";
import useConversations from "../../hooks/messages/useConversations";
import { conversationsOnShow } from "../../hooks/messages/useReading";
import useWording from "../../hooks/messages/useWording";
import useViewer from "../../hooks/store/useViewer";
import { navigationRef, openTab } from "../../navigators/navigationRef";

/** Announces a message that arrives for a conversation which is not on show. */
export default function MessageToasts() {
  const summaries = useConversations();
  const { titleOf, previewOf } = useWording();
  const { user } = useViewer();
  const { isWide } = useLayout();
  const known = useRef(null);

  useEffect(() => {
    if (!summaries) return;
    const earlier = known.current;
    known.current = new Set(summaries.map(({ latest }) => latest?.id));
    const isNews = ({ conversation, latest, unread }) =>
      unread > 0 &&
      latest.senderId !== user.id &&
      !earlier.has(latest.id) &&
      !conversationsOnShow.has(conversation.id);
    const news = earlier && summaries.find(isNews);
    if (!news) return;
    const { conversation, latest } = news;
    const params = { id: conversation.id };
    showToast({
      text: titleOf(conversation),
      detail: previewOf(latest, conversation).replace(/^(.{120}).+$/su, "$1…"),
      onPress: () => (isWide ? openTab("Messages", params) : navigationRef.navigate("Thread", params)),
    });
  }, [summaries, titleOf, previewOf, user.id, isWide]);

  return null;
}
