import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import themedStyles from "../../assets/theme/themedStyles";
import EmptyState from "../../components/common/EmptyState";
import Fab from "../../components/common/Fab";
import Screen from "../../components/common/Screen";
import SearchBox from "../../components/common/SearchBox";
import SplitView from "../../components/common/SplitView";
import ConversationList from "../../components/messages/ConversationList";
import OfflineStrip from "../../components/messages/OfflineStrip";
import StartSheet from "../../components/messages/StartSheet";
import Thread from "../../components/messages/Thread";
import useLayout from "../../hooks/common/useLayout";

export default function MessagesScreen({ navigation, route }) {
  const { t } = useTranslation("messages");
  const styles = useStyles();
  const { isWide } = useLayout();
  const [query, setQuery] = useState("");
  const [starting, setStarting] = useState(false);
  const { id, messageId } = route.params ?? {};
  const open = (conversationId, hitId) => {
    const params = { id: conversationId, messageId: hitId };
    if (isWide) navigation.setParams(params);
    else navigation.navigate("Thread", params);
  };

  const list = (
    <Screen
      title={t("tabs.messages")}
      scroll={false}
      fab={<Fab icon="create-outline" label={t("start.title")} onPress={() => setStarting(true)} />}
    >
      {isWide && id ? null : <OfflineStrip />}
      <View style={styles.search}>
        <SearchBox
          value={query}
          onChange={setQuery}
          label={t("list.search")}
          placeholder={t("list.search")}
        />
      </View>
      <ConversationList query={query.trim()} chosen={isWide ? (messageId ?? id) : null} onOpen={open} />
      {starting ? <StartSheet onClose={() => setStarting(false)} onStarted={open} /> : null}
    </Screen>
  );
  return (
    <SplitView
      list={list}
      detail={id && <Thread key={`${id}/${messageId}`} id={id} messageId={messageId} onLeft={() => open()} />}
      placeholder={
        <View style={styles.placeholder}>
          <EmptyState icon="chatbubbles-outline" title={t("list.choose")} />
        </View>
      }
    />
  );
}

const useStyles = themedStyles(({ space }) => ({
  search: { paddingHorizontal: space.gutter, paddingTop: space.md, paddingBottom: space.xs },
  placeholder: { flex: 1, justifyContent: "center" },
}));
