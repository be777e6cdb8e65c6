import { registerRootComponent } from "expo";
import App from "./App";
import { scheduleBackgroundSync } from "./src/libs/backgroundSync";
import { startCrashReports } from "./src/libs/crashReports";

startCrashReports();
scheduleBackgroundSync().catch(console.warn);
registerRootComponent(App);
