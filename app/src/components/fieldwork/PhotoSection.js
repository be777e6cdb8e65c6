import { canEditEvent } from "@fieldplan/domain";
import { useTranslation } from "react-i18next";
import useTakePhoto from "../../hooks/fieldwork/useTakePhoto";
import useConfirm from "../../hooks/common/useConfirm";
import useDirectory from "../../hooks/store/useDirectory";
import useViewer from "../../hooks/store/useViewer";
import { openCameraSettings } from "../../libs/cameraPermission";
import Banner from "../common/Banner";
import Section from "../common/Section";
import PhotoStrip from "./PhotoStrip";

export default function PhotoSection({ event }) {
  const { t } = useTranslation("fieldwork");
  const confirm = useConfirm();
  const { user } = useViewer();
  const mayAdd = canEditEvent(user, event, useDirectory());
  const { takePhoto, busy, isRefused } = useTakePhoto(event);

  async function explainBrowserSettings() {
    const help = { title: t("camera.browserTitle"), message: t("camera.browserSteps") };
    if (await confirm({ ...help, confirmLabel: t("camera.tryAgain") })) takePhoto();
  }

  const take = { label: t("photos.take"), icon: "camera-outline", busy, onPress: takePhoto };
  const settings = { label: t("camera.settings"), onPress: openCameraSettings ?? explainBrowserSettings };
  return (
    <Section title={t("photos.title")} action={mayAdd && take}>
      {isRefused ? (
        <Banner tone="warning" title={t("camera.refused")} text={t("camera.why")} actions={[settings]} />
      ) : null}
      <PhotoStrip eventIds={[event.id]} />
    </Section>
  );
}
