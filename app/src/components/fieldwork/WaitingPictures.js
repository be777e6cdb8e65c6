import { useTranslation } from "react-i18next";
import useAttachments from "../../hooks/fieldwork/useAttachments";
import useLiveQuery from "../../hooks/store/useLiveQuery";
import Card from "../common/Card";
import IconRow from "../common/IconRow";
import FailedUploads from "./FailedUploads";
import UploadChip from "./UploadChip";

const ICONS = { photo: "camera-outline", signature: "create-outline" };

/** The pictures in the upload queue, for the Sync screen. With none it shows `children`. */
export default function WaitingPictures({ children = null }) {
  const { t } = useTranslation("fieldwork");
  const { data: titles = {} } = useLiveQuery(["media"], ({ media }) => media.waitingEventTitles());
  const waiting = useAttachments(Object.keys(titles)).filter(({ uploadState }) => uploadState !== "done");
  if (waiting.length === 0) return children;
  return (
    <>
      <FailedUploads attachments={waiting} />
      <Card padded={false}>
        {waiting.map(({ id, eventId, kind, uploadState }, index) => (
          <IconRow
            key={id}
            divider={index > 0}
            icon={ICONS[kind]}
            label={t(`upload.${kind}`)}
            detail={titles[eventId]}
            right={<UploadChip state={uploadState} />}
          />
        ))}
      </Card>
    </>
  );
}
