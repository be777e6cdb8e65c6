import { canEditEvent, canHaveSlip, isAdmin, isCancelled, isCustomer, isSigned } from "@fieldplan/domain";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { problemText } from "../../helpers/problems";
import { showToast } from "../../helpers/toast";
import useConfirm from "../../hooks/common/useConfirm";
import useDirectory from "../../hooks/store/useDirectory";
import useReplica from "../../hooks/store/useReplica";
import useViewer from "../../hooks/store/useViewer";
import AppText from "../common/AppText";
import Button from "../common/Button";
import Card from "../common/Card";
import Section from "../common/Section";
import SignedSlip from "./SignedSlip";

export default function SlipSection({ event }) {
  const { t } = useTranslation("fieldwork");
  const navigation = useNavigation();
  const replica = useReplica();
  const confirm = useConfirm();
  const { user } = useViewer();
  const directory = useDirectory();
  const mayWork = !isCustomer(user) && !isCancelled(event) && canEditEvent(user, event, directory);
  if (!canHaveSlip(event) || (event.slipStatus === "none" && !mayWork)) return null;

  async function open() {
    const { problems } = await replica.save(
      "event",
      event.id,
      { slipStatus: "open" },
      { baseVersion: event.version },
    );
    if (problems) showToast({ text: problemText(problems[0]), tone: "danger" });
  }

  async function reopen() {
    const question = {
      title: t("slip.reopenTitle"),
      message: t("slip.reopenText"),
      confirmLabel: t("slip.reopen"),
    };
    if (await confirm({ ...question, danger: true })) await open();
  }

  const sign = () => navigation.navigate("Signature", { id: event.id });
  const next = {
    none: { label: t("slip.openAction"), icon: "document-text-outline", variant: "secondary", onPress: open },
    open: { label: t("slip.sign"), icon: "create-outline", onPress: sign },
  }[event.slipStatus];
  return (
    <Section
      title={t("slip.title")}
      action={isSigned(event) && isAdmin(user) && { label: t("slip.reopen"), onPress: reopen }}
    >
      <Card>
        {isSigned(event) ? (
          <SignedSlip event={event} />
        ) : (
          <AppText tone="muted">{t(`slip.${event.slipStatus}`)}</AppText>
        )}
        {next && mayWork ? <Button compact {...next} /> : null}
      </Card>
    </Section>
  );
}
