import { useEffect, useState } from "react";
import { watchConnectivity } from "../../libs/connectivity";
import { claimStorage, prepareForOffline } from "../../libs/host";
import { getReplica } from "../../libs/replica";
import { mirrorReplica } from "../../redux/mirrorReplica";
import { loadSettings } from "../../redux/persistence";

async function open(store, onBlocked) {
  await claimStorage(onBlocked);
  prepareForOffline();
  const [replica] = await Promise.all([getReplica(), store.dispatch(loadSettings())]);
  return replica;
}

function run(replica, store) {
  const stopMirroring = store.dispatch(mirrorReplica(replica));
  const stopWatching = watchConnectivity({
    onConnected: (connected) => replica.setConnected(connected),
    onForeground: () => replica.sync(),
  });
  replica.start();
  return () => {
    stopWatching();
    stopMirroring();
    replica.stop();
  };
}

/** Opens the replica and keeps it syncing. Until it is open, `obstacle` names what is in the way, if anything. */
export default function useStartup(store) {
  const [startup, setStartup] = useState({ replica: null, obstacle: null });

  useEffect(() => {
    let mounted = true;
    let stop;
    const blockedBy = (obstacle) => setStartup({ replica: null, obstacle });
    open(store, blockedBy)
      .then((replica) => {
        if (!mounted) return;
        stop = run(replica, store);
        setStartup({ replica, obstacle: null });
      })
      .catch((error) => {
        console.error("The local store could not be opened", error);
        blockedBy(error.code === "newer_database" ? "newerData" : "storageFailed");
      });
    return () => {
      mounted = false;
      stop?.();
    };
  }, [store]);

  return startup;
}
