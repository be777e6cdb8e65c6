import { asSigned, formatInstant } from "@fieldplan/domain";
import { useTranslation } from "react-i18next";
import paper from "../../assets/theme/paper";
import themedStyles from "../../assets/theme/themedStyles";
import slipPage from "../../helpers/fieldwork/slipPage";
import { showToast } from "../../helpers/toast";
import useAttachments from "../../hooks/fieldwork/useAttachments";
import useSlipLines from "../../hooks/fieldwork/useSlipLines";
import useViewer from "../../hooks/store/useViewer";
import { printableSignature } from "../../libs/files";
import { sharePdf } from "../../libs/printing";
import AppText from "../common/AppText";
import Button from "../common/Button";
import FailedUploads from "./FailedUploads";
import Picture from "./Picture";
import UploadChip from "./UploadChip";

export default function SignedSlip({ event }) {
  const { t } = useTranslation("fieldwork");
  const styles = useStyles();
  const { company, zone } = useViewer();
  const lines = useSlipLines(event);
  const { attachmentId, signerName, signedAt } = event.slip;
  const signature = useAttachments([event.id]).find(({ id }) => id === attachmentId);
  const signedBy = t("slip.signedBy", {
    name: signerName,
    when: formatInstant(signedAt, zone, t("slip.dateFormat")),
  });

  async function share() {
    const heading = t("slip.heading", { company: company.name });
    const page = { heading, title: asSigned(event).title, lines, signedBy };
    await sharePdf(slipPage({ ...page, signature: await printableSignature(signature.file) }));
  }

  return (
    <>
      {signature ? (
        <>
          <Picture
            attachment={signature}
            label={t("slip.signatureOf", { name: signerName })}
            style={styles.signature}
          />
          <UploadChip state={signature.uploadState} />
          <FailedUploads attachments={[signature]} />
        </>
      ) : (
        <AppText tone="muted">{t("slip.signatureOnItsWay")}</AppText>
      )}
      <AppText weight="semibold">{signedBy}</AppText>
      <AppText variant="caption">{t("slip.frozen")}</AppText>
      <Button
        compact
        variant="secondary"
        icon="print-outline"
        label={t("slip.share")}
        disabled={!signature?.file}
        onPress={() => share().catch(() => showToast({ text: t("slip.notShared"), tone: "danger" }))}
      />
    </>
  );
}

const useStyles = themedStyles(({ radius }) => ({
  signature: { width: "100%", height: 120, borderRadius: radius.control, backgroundColor: paper.sheet },
}));
