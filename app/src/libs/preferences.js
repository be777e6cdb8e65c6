import AsyncStorage from "@react-native-async-storage/async-storage";

const USER_PREFIX = "fieldplan.user.";

function shelf(prefix) {
  return {
    read: async (name) => JSON.parse(await AsyncStorage.getItem(prefix + name)),
    write: (name, value) => AsyncStorage.setItem(prefix + name, JSON.stringify(value)),
    remove: (name) => AsyncStorage.removeItem(prefix + name),
  };
}

/** Small JSON values that belong to the device, and outlive a sign-out. */
export const devicePreferences = shelf("fieldplan.device.");

/** Small JSON values that belong to whoever is signed in. */
export const userPreferences = shelf(USER_PREFIX);

export async function wipeUserPreferences() {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(USER_PREFIX));
  if (keys.length > 0) await AsyncStorage.multiRemove(keys);
}
