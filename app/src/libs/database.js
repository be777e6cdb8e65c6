import { openDatabaseAsync } from "expo-sqlite";
import { Platform } from "react-native";

/** The device's SQLite file, in the shape that the replica expects. */
export async function openDatabase() {
  const connection = await openDatabaseAsync("fieldplan.db", { useNewConnection: true });
  // The web engine has no WAL. FULL makes a save that the user has seen survive a flat battery.
  if (Platform.OS !== "web")
    await connection.execAsync("PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL");
  return {
    exec: (sql) => connection.execAsync(sql),
    run: (sql, params = []) => connection.runAsync(sql, params),
    all: (sql, params = []) => connection.getAllAsync(sql, params),
  };
}
