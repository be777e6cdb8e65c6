import { formatSpan, isSigned } from "@fieldplan/domain";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { problemText } from "../../../helpers/problems";
import useReplica from "../../../hooks/store/useReplica";
import useViewer from "../../../hooks/store/useViewer";
import Banner from "../../common/Banner";

export default function EditorNotices({ start, form, onReopen }) {
  const { t } = useTranslation("events");
  const replica = useReplica();
  const { zone } = useViewer();
  const [others, setOthers] = useState(start.otherDrafts ?? []);
  const other = others.at(-1);

  async function startOver() {
    await form.discardDraft();
    onReopen(null);
  }
  async function discardOther() {
    await replica.setDraft(other.key, null);
    setOthers(others.slice(0, -1));
  }

  return (
    <>
      {start.refusal ? (
        <Banner tone="warning" title={t("editor.refused")} text={problemText(start.refusal.problem)} />
      ) : null}
      {isSigned(form.before) ? <Banner icon="lock-closed" text={t("editor.signed")} /> : null}
      {start.draft ? (
        <Banner text={t("draft.restored")} actions={[{ label: t("draft.discard"), onPress: startOver }]} />
      ) : null}
      {other && !start.draft ? (
        <Banner
          title={t("draft.waiting")}
          text={`${other.fields.title || t(`types.${other.fields.type}`)} · ${formatSpan(other.fields, zone)}`}
          actions={[
            { label: t("draft.resume"), onPress: () => onReopen(other.key) },
            { label: t("draft.discard"), onPress: discardOther },
          ]}
        />
      ) : null}
    </>
  );
}
