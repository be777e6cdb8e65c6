import { useEffect, useMemo } from "react";
import useReplica from "../store/useReplica";

const PAUSE_MS = 200;

function createWriter(replica, key) {
  let waiting = null;
  let timer;
  function flush() {
    clearTimeout(timer);
    // A full disk is reported when the user saves.
    if (waiting) replica.setDraft(key, waiting.draft).catch(console.warn);
    waiting = null;
  }
  function write(draft) {
    clearTimeout(timer);
    waiting = { draft };
    timer = setTimeout(flush, PAUSE_MS);
  }
  return { write, flush };
}

/** Stores a draft when typing pauses, and when the screen closes. */
export default function useDraftWriter(key) {
  const replica = useReplica();
  const writer = useMemo(() => createWriter(replica, key), [replica, key]);
  useEffect(() => writer.flush, [writer]);
  return writer;
}
