import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { wordingFor } from "../../helpers/messages/wording";
import useRecords from "../store/useRecords";
import useViewer from "../store/useViewer";

export default function useWording() {
  const { t } = useTranslation("messages");
  const { user, zone } = useViewer();
  const { byId: users } = useRecords("user");
  return useMemo(() => wordingFor({ t, user, users, zone }), [t, user, users, zone]);
}
