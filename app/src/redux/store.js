import { configureStore } from "@reduxjs/toolkit";
import { persistenceMiddleware } from "./persistence";
import settings from "./slice/settingsSlice";
import sync from "./slice/syncSlice";
import view from "./slice/viewSlice";

export function createStore() {
  return configureStore({
    reducer: { settings, sync, view },
    middleware: (defaults) => defaults().prepend(persistenceMiddleware),
    devTools: __DEV__,
  });
}
