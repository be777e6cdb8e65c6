import { useTranslation } from "react-i18next";
import { problemText } from "../../helpers/problems";
import useConfirm from "../../hooks/common/useConfirm";
import useChatSave from "../../hooks/messages/useChatSave";
import useReplica from "../../hooks/store/useReplica";
import Banner from "../common/Banner";

export default function FailedNote({ refusal }) {
  const { t } = useTranslation("messages");
  const replica = useReplica();
  const save = useChatSave();
  const confirm = useConfirm();

  async function retry() {
    const { entityId: id, fields } = refusal;
    // The quoted message may have failed too.
    const quoted = await replica.get("message", fields.replyToId);
    const change = {
      entity: "message",
      id,
      baseVersion: 0,
      fields: { ...fields, replyToId: quoted?.id ?? null },
    };
    await save([change], { refusalId: refusal.id });
  }

  async function discard() {
    const question = { title: t("thread.deleteFailed"), message: t("thread.deleteFailedHint") };
    if (await confirm({ ...question, confirmLabel: t("delete"), danger: true }))
      await replica.discardRefusal(refusal.id);
  }

  return (
    <Banner
      tone="danger"
      title={t("state.failed")}
      text={problemText(refusal.problem)}
      actions={[
        { label: t("retry"), onPress: retry },
        { label: t("delete"), onPress: discard },
      ]}
    />
  );
}
