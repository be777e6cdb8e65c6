import { formatInstant } from "@fieldplan/domain";
import { setStringAsync } from "expo-clipboard";
import { useTranslation } from "react-i18next";
import { showToast } from "../../helpers/toast";
import useWording from "../../hooks/messages/useWording";
import useViewer from "../../hooks/store/useViewer";
import ActionMenu from "../common/ActionMenu";

export default function MessageMenu({ row: { message, readerIds }, onReply, onClose }) {
  const { t } = useTranslation("messages");
  const { zone } = useViewer();
  const { textOf, namesOf } = useWording();
  const copy = async () =>
    (await setStringAsync(message.body)) && showToast({ tone: "success", text: t("thread.copied") });
  const facts = [
    t("state.written", { when: formatInstant(message.sentAt, zone) }),
    readerIds.length > 0 && t("state.seenBy", { names: namesOf(readerIds) }),
  ];
  return (
    <ActionMenu
      title={textOf(message)}
      subtitle={facts.filter(Boolean).join(" · ")}
      onClose={onClose}
      actions={[
        !message.refusal && {
          icon: "arrow-undo-outline",
          label: t("thread.reply"),
          onPress: () => onReply(message),
        },
        message.body && { icon: "copy-outline", label: t("thread.copy"), onPress: copy },
      ]}
    />
  );
}
