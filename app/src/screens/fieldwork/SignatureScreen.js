import { canEditEvent } from "@fieldplan/domain";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import EmptyState from "../../components/common/EmptyState";
import Screen from "../../components/common/Screen";
import SigningForm from "../../components/fieldwork/SigningForm";
import { showToast } from "../../helpers/toast";
import useDirectory from "../../hooks/store/useDirectory";
import useRecord from "../../hooks/store/useRecord";
import useViewer from "../../hooks/store/useViewer";

export default function SignatureScreen({ navigation, route }) {
  const { t } = useTranslation("fieldwork");
  const { user } = useViewer();
  const directory = useDirectory();
  const { data: event, loading } = useRecord("event", route.params.id);
  // Once begun, the pad stays: if the slip closes meanwhile, Confirm says so.
  const [signing, setSigning] = useState(null);
  if (!signing && event?.slipStatus === "open" && canEditEvent(user, event, directory)) setSigning(event);

  function finish() {
    showToast({ text: t("signature.done"), tone: "success" });
    navigation.goBack();
  }

  return (
    <Screen back scroll={false} title={t("signature.title")}>
      {signing ? <SigningForm event={signing} onSigned={finish} /> : null}
      {signing || loading ? null : <EmptyState icon="create-outline" text={t("signature.notOpen")} />}
    </Screen>
  );
}
