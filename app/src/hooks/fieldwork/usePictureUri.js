import { useEffect, useState } from "react";
import { reportError } from "../../libs/crashReports";
import { openPicture } from "../../libs/files";
import useReplica from "../store/useReplica";

/** An attachment's local address. It is null while the picture is not on the device, and is then asked for. */
export default function usePictureUri({ id, file }) {
  const replica = useReplica();
  const [opened, setOpened] = useState(null);

  useEffect(() => {
    if (!file) return void replica.media.want(id);
    const opening = openPicture(file).catch(reportError);
    opening.then((picture) => setOpened({ file, uri: picture?.uri }));
    return () => void opening.then((picture) => picture?.release());
  }, [replica, id, file]);

  return (opened?.file === file && opened.uri) || null;
}
