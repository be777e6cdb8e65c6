import { NavigationContext } from "@react-navigation/native";
import { useContext, useMemo, useState, useSyncExternalStore } from "react";
import { createLiveQuery } from "./liveQuery";
import useReplica from "./useReplica";

function follow(replica, entities, read, screen) {
  const query = createLiveQuery(() => read(replica));
  let followedBefore = false;

  function subscribe(notify) {
    // React may pause a subscription, and what changed meanwhile went unheard.
    if (followedBefore) query.invalidate();
    followedBefore = true;
    const stops = [
      replica.onChange((changed) => entities.some((entity) => changed.has(entity)) && query.invalidate()),
      screen?.addListener("focus", query.refresh),
      query.watch(notify, () => screen?.isFocused() ?? true),
    ];
    return () => stops.forEach((stop) => stop?.());
  }

  return { subscribe, getResult: query.getResult };
}

/**
 * Gives `{ data, loading, error }` for `read(replica)`, and reads again when one of `entities`
 * changes. A screen that is out of focus catches up when it returns.
 *
 * New `deps` start a new query, whose `data` is undefined while it loads. With `keepPrevious` the
 * last answer stays meanwhile, which suits a search that runs on every keystroke.
 */
export default function useLiveQuery(entities, read, deps = [], { keepPrevious = false } = {}) {
  const replica = useReplica();
  const screen = useContext(NavigationContext);
  const { subscribe, getResult } = useMemo(
    () => follow(replica, entities, read, screen),
    // eslint-disable-next-line react-hooks/exhaustive-deps -- the caller's deps stand for `read`
    [replica, screen, entities.join(), ...deps],
  );
  const result = useSyncExternalStore(subscribe, getResult);

  const [previous, setPrevious] = useState(result);
  if (!keepPrevious) return result;
  if (result.loading) return { ...result, data: previous.data };
  if (result !== previous) setPrevious(result);
  return result;
}
