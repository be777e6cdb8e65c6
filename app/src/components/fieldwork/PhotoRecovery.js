import { useEffect } from "react";
import keepPhoto, { CAMERA_DRAFT } from "../../helpers/fieldwork/keepPhoto";
import useReplica from "../../hooks/store/useReplica";
import { interruptedShot } from "../../libs/camera";
import { reportError } from "../../libs/crashReports";

async function recover(replica) {
  const event = await replica.draft(CAMERA_DRAFT);
  if (!event) return;
  const uri = await interruptedShot();
  if (uri) await keepPhoto(replica, event, uri);
  await replica.setDraft(CAMERA_DRAFT, null);
}

/** On start, gives its event the photo that was taken while Android had killed the app. */
export default function PhotoRecovery() {
  const replica = useReplica();
  useEffect(() => void recover(replica).catch(reportError), [replica]);
  return null;
}
