const LOADING = { data: undefined, loading: true, error: null };

/**
 * The latest answer of `read`. It is read again after `invalidate`, but only while someone is
 * looking, and never twice at once: changes that arrive during a read cost one more read in all.
 */
export function createLiveQuery(read) {
  const watchers = new Set();
  let result = LOADING;
  let stale = true;
  let reading = false;

  async function refresh() {
    if (reading || !stale || ![...watchers].some((watcher) => watcher.isLooking())) return;
    reading = true;
    stale = false;
    try {
      result = { data: await read(), loading: false, error: null };
    } catch (error) {
      console.error("A local read failed", error);
      result = { data: result.data, loading: false, error };
    }
    reading = false;
    for (const watcher of watchers) watcher.notify();
    refresh();
  }

  return {
    refresh,
    getResult: () => result,
    invalidate() {
      stale = true;
      refresh();
    },
    watch(notify, isLooking = () => true) {
      const watcher = { notify, isLooking };
      watchers.add(watcher);
      // A failed read is tried again for each newcomer.
      stale ||= result.error !== null;
      refresh();
      return () => watchers.delete(watcher);
    },
  };
}
