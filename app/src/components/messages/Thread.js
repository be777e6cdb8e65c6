import { isDirect } from "@fieldplan/domain";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { draftKeyOf } from "../../hooks/messages/useDraft";
import useOpenLink from "../../hooks/messages/useOpenLink";
import useWording from "../../hooks/messages/useWording";
import useLiveQuery from "../../hooks/store/useLiveQuery";
import useRecord from "../../hooks/store/useRecord";
import useViewer from "../../hooks/store/useViewer";
import EmptyState from "../common/EmptyState";
import Screen from "../common/Screen";
import GroupSheet from "./GroupSheet";
import NoticeStrip from "./NoticeStrip";
import OfflineStrip from "./OfflineStrip";
import ThreadBody from "./ThreadBody";

/** One conversation, opened at `messageId` if given. Give it a new `key` for another. */
export default function Thread({ id, messageId, back, onLeft }) {
  const { t } = useTranslation("messages");
  const { user } = useViewer();
  const { titleOf, outsidersIn, namesOf } = useWording();
  const openLink = useOpenLink();
  const [showsGroup, setShowsGroup] = useState(false);
  const { data: conversation, loading } = useRecord("conversation", id);
  const { data: marks } = useLiveQuery(["readMark"], (replica) => replica.naming("readMark", id), [id]);
  const { data: opening } = useLiveQuery(
    [],
    async (replica) => ({
      hit: await replica.get("message", messageId),
      draft: await replica.draft(draftKeyOf(id)),
    }),
    [id, messageId],
  );

  if (!conversation?.memberIds.includes(user.id)) {
    return (
      <Screen title={t("tabs.messages")} back={back}>
        {loading ? null : (
          <EmptyState icon="chatbubbles-outline" title={t("thread.gone")} text={t("thread.goneHint")} />
        )}
      </Screen>
    );
  }

  const { eventId, projectId, memberIds } = conversation;
  const isGroup = !isDirect(conversation);
  const outsiderIds = outsidersIn(conversation).map((person) => person.id);
  const linkTo = (entity, workId, icon) =>
    workId && { icon, label: t(`work.kind.${entity}`), onPress: () => openLink({ entity, id: workId }) };
  return (
    <Screen
      scroll={false}
      back={back}
      title={titleOf(conversation)}
      subtitle={isGroup ? t("thread.members", { count: memberIds.length }) : null}
      actions={[
        linkTo("event", eventId, "calendar-outline") || linkTo("project", projectId, "briefcase-outline"),
        isGroup && { icon: "people-outline", label: t("group.details"), onPress: () => setShowsGroup(true) },
      ]}
    >
      {outsiderIds.length > 0 ? (
        <NoticeStrip
          icon="eye-outline"
          tone="warning"
          text={t("outsidersRead", { names: namesOf(outsiderIds) })}
        />
      ) : null}
      <OfflineStrip />
      {marks && opening ? <ThreadBody conversation={conversation} marks={marks} opening={opening} /> : null}
      {showsGroup ? (
        <GroupSheet conversation={conversation} onClose={() => setShowsGroup(false)} onLeft={onLeft} />
      ) : null}
    </Screen>
  );
}
