import * as BackgroundTask from "expo-background-task";
import * as TaskManager from "expo-task-manager";
import { getReplica } from "./replica";

const TASK = "fieldplan-sync";
const INTERVAL_MINUTES = 15;

// Defined as the module loads: the system may start the app for this alone, with no screen.
TaskManager.defineTask(TASK, async () => {
  const replica = await getReplica();
  await replica.sync();
  await replica.media.transfer();
  const { Success, Failed } = BackgroundTask.BackgroundTaskResult;
  return replica.status.online === false ? Failed : Success;
});

/** Asks the system to sync now and then while the app is closed. The system chooses when. */
export const scheduleBackgroundSync = () =>
  BackgroundTask.registerTaskAsync(TASK, { minimumInterval: INTERVAL_MINUTES });
