import useLiveQuery from "../store/useLiveQuery";

/** The photos and signatures of some events, oldest first. */
export default function useAttachments(eventIds) {
  const read = (replica) => replica.media.of(eventIds);
  return useLiveQuery(["attachment", "media"], read, [eventIds.join()]).data ?? [];
}
