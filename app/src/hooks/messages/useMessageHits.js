import { searchMessages } from "@fieldplan/replica";
import { useEffect, useState } from "react";
import useLiveQuery from "../store/useLiveQuery";

const TYPING_PAUSE_MS = 200;

/** The messages that match `query`. A search reads them all, so it waits for a pause in typing. */
export default function useMessageHits(query) {
  const [asked, setAsked] = useState(query);
  useEffect(() => {
    const timer = setTimeout(() => setAsked(query), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [query]);
  const read = (replica) => replica.read(searchMessages, asked);
  const { data: hits = [], loading } = useLiveQuery(["message"], read, [asked], { keepPrevious: true });
  return { hits, loading: loading || asked !== query };
}
