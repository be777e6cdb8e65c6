import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { openEditor } from "../../../helpers/openEditor";
import { problemText } from "../../../helpers/problems";
import useLiveQuery from "../../../hooks/store/useLiveQuery";
import Banner from "../../common/Banner";

export default function EventNotices({ event }) {
  const { t } = useTranslation("events");
  const navigation = useNavigation();
  const { data: refusals } = useLiveQuery(["refusal"], (replica) => replica.refusals());
  const refusal = refusals?.find(({ entityId }) => entityId === event.id);
  const retry = {
    label: t("detail.retry"),
    onPress: () => openEditor(navigation, { refusalId: refusal.id }),
  };
  return (
    <>
      {refusal ? (
        <Banner
          tone="warning"
          title={t("editor.refused")}
          text={problemText(refusal.problem)}
          actions={[!refusal.isDelete && retry]}
        />
      ) : null}
      {event.rejectReason ? (
        <Banner tone="danger" title={t("fields.rejectReason")} text={event.rejectReason} />
      ) : null}
    </>
  );
}
