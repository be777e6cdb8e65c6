import { foldText } from "@fieldplan/domain";
import { MOST_HITS, failedMessages } from "@fieldplan/replica";
import { useTranslation } from "react-i18next";
import { FlatList } from "react-native";
import themedStyles from "../../assets/theme/themedStyles";
import useConversations from "../../hooks/messages/useConversations";
import { DRAFT_PREFIX, draftKeyOf } from "../../hooks/messages/useDraft";
import useMessageHits from "../../hooks/messages/useMessageHits";
import useWording from "../../hooks/messages/useWording";
import useLiveQuery from "../../hooks/store/useLiveQuery";
import AppText from "../common/AppText";
import EmptyState from "../common/EmptyState";
import ConversationCard from "./ConversationCard";

const keyOf = ({ hitId, conversation }) => hitId ?? conversation.id;

function matching(summaries, hits, query, titleOf) {
  const byId = new Map(summaries.map(({ conversation }) => [conversation.id, conversation]));
  return [
    ...summaries.filter(({ conversation }) => foldText(titleOf(conversation)).includes(foldText(query))),
    ...hits
      .filter(({ conversationId }) => byId.has(conversationId))
      .map((hit) => ({
        conversation: byId.get(hit.conversationId),
        latest: hit,
        at: hit.createdAt,
        hitId: hit.id,
      })),
  ];
}

/** Every conversation or, with a `query`, the conversations and messages that match it. */
export default function ConversationList({ query, chosen, onOpen }) {
  const { t } = useTranslation("messages");
  const styles = useStyles();
  const { titleOf } = useWording();
  const summaries = useConversations();
  const { data: drafts } = useLiveQuery(["draft"], (replica) => replica.drafts(DRAFT_PREFIX));
  const { data: failed } = useLiveQuery(["refusal"], (replica) => replica.read(failedMessages));
  const { hits, loading } = useMessageHits(query);
  if (!summaries) return null;

  const renderItem = ({ item }) => {
    const { id } = item.conversation;
    return (
      <ConversationCard
        {...item}
        draft={item.hitId ? null : drafts?.get(draftKeyOf(id))?.body}
        hasFailed={!item.hitId && failed?.some(({ conversationId }) => conversationId === id)}
        selected={keyOf(item) === chosen}
        onPress={() => onOpen(id, item.hitId)}
      />
    );
  };
  const empty = query
    ? { icon: "search", title: t("picker.noMatch"), text: t("picker.noMatchHint") }
    : { icon: "chatbubbles-outline", title: t("list.empty"), text: t("list.emptyHint") };
  return (
    <FlatList
      data={query ? matching(summaries, hits, query, titleOf) : summaries}
      keyExtractor={keyOf}
      renderItem={renderItem}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      ListEmptyComponent={loading ? null : <EmptyState {...empty} />}
      ListFooterComponent={
        query && hits.length === MOST_HITS ? (
          <AppText variant="caption" align="center">
            {t("list.newestHits", { count: MOST_HITS })}
          </AppText>
        ) : null
      }
    />
  );
}

const useStyles = themedStyles(({ space }) => ({
  content: { flexGrow: 1, padding: space.gutter, paddingTop: space.sm, paddingBottom: 88, gap: space.sm },
}));
