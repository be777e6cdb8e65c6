import { registerRootComponent } from "expo";
import App from "./App";
import { scheduleBackgroundSync } from "./src/libs/backgroundSync";

scheduleBackgroundSync().catch(console.warn);
registerRootComponent(App);
