import { useEffect, useState } from "react";
import { listDevices } from "../../api/admin";
import useReplica from "../store/useReplica";
import useViewer from "../store/useViewer";

/** The signed-in devices, which only the server knows. They are fetched again when a seat is taken or freed. */
export default function useDevices() {
  const replica = useReplica();
  const { seatsUsed } = useViewer().company;
  const [attempt, setAttempt] = useState(0);
  const [outcome, setOutcome] = useState({});

  useEffect(() => {
    let isCurrent = true;
    listDevices(replica)
      .then(
        (devices) => ({ devices }),
        (error) => ({ error }),
      )
      .then((answer) => isCurrent && setOutcome(answer));
    return () => void (isCurrent = false);
  }, [replica, seatsUsed, attempt]);

  return { devices: [], ...outcome, reload: () => setAttempt((count) => count + 1) };
}
