import { openReplica } from "@fieldplan/replica";
import { randomUUID } from "expo-crypto";
import { reportError, setCrashUser } from "./crashReports";
import { openDatabase } from "./database";
import { files } from "./files";
import { vault } from "./vault";

let opening = null;

function nameUserInCrashReports(replica) {
  const name = ({ user }) => setCrashUser(user?.id);
  name(replica.status);
  replica.onStatus(name);
  return replica;
}

/** The device's one replica. It needs no React tree, so a background task shares it with the screens. */
export function getReplica() {
  opening ??= openDatabase()
    .then((database) => openReplica({ database, vault, files, newId: randomUUID, onError: reportError }))
    .then(nameUserInCrashReports)
    .catch((error) => {
      opening = null;
      throw error;
    });
  return opening;
}
