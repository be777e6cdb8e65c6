import { reloadAppAsync } from "expo";
import { modelName } from "expo-device";

// What the app needs from whatever it runs in. A browser needs more care: see host.web.js.

/** The server's address where the user has no say in it. A phone can be pointed at any server. */
export const fixedServerUrl = null;

/** How an admin recognises this device in the list of those signed in. */
export const describeDevice = () => modelName ?? undefined;

export const restartApp = () => reloadAppAsync();

/** Resolves once this copy of the app may open the database, which on a phone is at once. */
export async function claimStorage() {}

export function takeOverStorage() {}

export function prepareForOffline() {}
