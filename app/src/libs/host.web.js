import { osName } from "expo-device";

const STORAGE_LOCK = "fieldplan.database";
const BROWSERS = { "Edg/": "Edge", "Firefox/": "Firefox", "Chrome/": "Chrome", "Safari/": "Safari" };

const tabs = new BroadcastChannel(STORAGE_LOCK);

// In development Metro serves the page, and the API is elsewhere.
export const fixedServerUrl = __DEV__ ? null : location.origin;

export function describeDevice() {
  const [, browser] = Object.entries(BROWSERS).find(([mark]) => navigator.userAgent.includes(mark)) ?? [];
  return [browser, osName].filter(Boolean).join(" · ") || undefined;
}

export const restartApp = () => location.reload();

/** Resolves to whether the lock was granted. Once granted it is held until the page goes away. */
function holdLock(options) {
  return new Promise((resolve, reject) => {
    const hold = (lock) => {
      resolve(lock !== null);
      return lock && new Promise(() => {});
    };
    navigator.locks.request(STORAGE_LOCK, options, hold).catch(reject);
  });
}

/**
 * Resolves once this tab may open the database, which only one tab can hold. `onBlocked` is told
 * why it has to wait: "insecureOrigin" or "otherTab".
 */
export async function claimStorage(onBlocked) {
  if (!isSecureContext) {
    onBlocked("insecureOrigin");
    return new Promise(() => {});
  }
  if (!(await holdLock({ ifAvailable: true }))) {
    onBlocked("otherTab");
    await holdLock({});
  }
  // Only leaving the page makes the SQLite worker let go of its files.
  tabs.onmessage = restartApp;
}

/** Asks the tab that holds the database to hand it over. */
export function takeOverStorage() {
  tabs.postMessage("release");
}

/** Caches the app for a reload with no connection, and asks the browser not to evict unsent work. */
export function prepareForOffline() {
  const warn = (error) => console.warn("Could not prepare for offline use", error);
  navigator.storage.persist().catch(warn);
  if (!__DEV__) navigator.serviceWorker?.register("/service-worker.js").catch(warn);
}
