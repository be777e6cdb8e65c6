import { openReplica } from "@fieldplan/replica";
import { randomUUID } from "expo-crypto";
import { openDatabase } from "./database";
import { vault } from "./vault";

let opening = null;

/** The device's one replica. It needs no React tree, so a background task shares it with the screens. */
export function getReplica() {
  opening ??= openDatabase()
    .then((database) => openReplica({ database, vault, newId: randomUUID, onError: console.error }))
    .catch((error) => {
      opening = null;
      throw error;
    });
  return opening;
}
