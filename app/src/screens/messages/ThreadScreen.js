import Thread from "../../components/messages/Thread";
import { openTab } from "../../navigators/navigationRef";

export default function ThreadScreen({ route }) {
  const { id, messageId } = route.params;
  return (
    <Thread
      key={`${id}/${messageId}`}
      id={id}
      messageId={messageId}
      back
      onLeft={() => openTab("Messages")}
    />
  );
}
