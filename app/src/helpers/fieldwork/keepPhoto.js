import { compress } from "../../libs/camera";
import i18n from "../../locales";
import { problemText } from "../problems";
import { showToast } from "../toast";

/** The draft that names the event for which the camera is open. */
export const CAMERA_DRAFT = "camera";

const t = (key) => i18n.t(key, { ns: "fieldwork" });

async function keepBytes(replica, event, bytes) {
  const { problems } = await replica.media.addPhoto(event, bytes);
  if (!problems) return showToast({ text: t("photos.saved"), tone: "success" });
  showToast({
    text: t("photos.notSaved"),
    detail: problemText(problems[0]),
    tone: "danger",
    action: { label: t("retry"), onPress: () => keepBytes(replica, event, bytes) },
  });
}

/** Compresses what the camera gave, adds it to the event, and says how that went. */
export default async function keepPhoto(replica, event, uri) {
  const bytes = await compress(uri).catch(() => null);
  if (bytes) await keepBytes(replica, event, bytes);
  else showToast({ text: t("photos.notSaved"), detail: t("photos.notAnImage"), tone: "danger" });
}
