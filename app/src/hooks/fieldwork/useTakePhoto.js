import { useState } from "react";
import { useTranslation } from "react-i18next";
import keepPhoto, { CAMERA_DRAFT } from "../../helpers/fieldwork/keepPhoto";
import { showToast } from "../../helpers/toast";
import { shoot } from "../../libs/camera";
import { mayUseCamera } from "../../libs/cameraPermission";
import useReplica from "../store/useReplica";

export default function useTakePhoto(event) {
  const { t } = useTranslation("fieldwork");
  const replica = useReplica();
  const [isRefused, setRefused] = useState(false);
  const [busy, setBusy] = useState(false);

  async function take() {
    const isAllowed = await mayUseCamera();
    setRefused(!isAllowed);
    // The explanation appears under the button, which can be at the very foot of the screen.
    if (!isAllowed) return showToast({ text: t("camera.allowFirst"), tone: "warning" });
    // Android may kill the app behind the camera: see PhotoRecovery.
    await replica.setDraft(CAMERA_DRAFT, event);
    const uri = await shoot();
    setBusy(true);
    if (uri) await keepPhoto(replica, event, uri);
    await replica.setDraft(CAMERA_DRAFT, null);
  }

  const takePhoto = () =>
    take()
      .catch(() => showToast({ text: t("photos.notSaved"), detail: t("photos.noCamera"), tone: "danger" }))
      .finally(() => setBusy(false));

  return { takePhoto, busy, isRefused };
}
