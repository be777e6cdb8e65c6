import { crewOf, crewOpening } from "@fieldplan/domain";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import useChatSave from "../../hooks/messages/useChatSave";
import useWording from "../../hooks/messages/useWording";
import useReplica from "../../hooks/store/useReplica";
import useViewer from "../../hooks/store/useViewer";
import Card from "../common/Card";
import IconRow from "../common/IconRow";
import ShareSheet from "./ShareSheet";

/** "Message the crew" and Share, for the detail of an event, a project or a resource. */
export default function WorkMessaging({ entity, record }) {
  const { t } = useTranslation("messages");
  const navigation = useNavigation();
  const replica = useReplica();
  const save = useChatSave();
  const { user } = useViewer();
  const { namesOf } = useWording();
  const [sharing, setSharing] = useState(false);
  const [opening, setOpening] = useState(false);
  const crewIds = entity === "resource" ? [] : crewOf(user, record, replica.directory);
  const openThread = (id) => navigation.navigate("Thread", { id });

  async function messageCrew() {
    setOpening(true);
    try {
      const existing = await replica.naming("conversation", record.id);
      const { directory, newId } = replica;
      const change = crewOpening(user, { entity, work: record }, { existing, directory, newId });
      if (await save([change])) openThread(change.id);
    } finally {
      setOpening(false);
    }
  }

  return (
    <>
      <Card padded={false}>
        {crewIds.length > 0 ? (
          <IconRow
            icon="chatbubbles-outline"
            label={t(`work.crew.${entity}`)}
            detail={namesOf(crewIds)}
            disabled={opening}
            onPress={messageCrew}
          />
        ) : null}
        <IconRow
          icon="arrow-redo-outline"
          label={t("work.share")}
          divider={crewIds.length > 0}
          onPress={() => setSharing(true)}
        />
      </Card>
      {sharing ? (
        <ShareSheet link={{ entity, id: record.id }} onClose={() => setSharing(false)} onOpen={openThread} />
      ) : null}
    </>
  );
}
