import { useTranslation } from "react-i18next";
import Chip from "../common/Chip";

const LOOKS = {
  pending: { tone: "warning", icon: "time-outline" },
  uploading: { tone: "info", icon: "cloud-upload-outline" },
  failed: { tone: "danger", icon: "alert-circle-outline" },
};

/** Nothing once the server has the picture. */
export default function UploadChip({ state, style }) {
  const { t } = useTranslation("fieldwork");
  return LOOKS[state] ? <Chip label={t(`upload.${state}`)} {...LOOKS[state]} style={style} /> : null;
}
