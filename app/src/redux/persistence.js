import { createListenerMiddleware } from "@reduxjs/toolkit";
import { devicePreferences, userPreferences, wipeUserPreferences } from "../libs/preferences";
import { userForgotten } from "./actions";
import { settingsChanged, settingsLoaded } from "./slice/settingsSlice";

const NAME = "settings";

export const loadSettings = () => async (dispatch) => {
  const [device, user] = await Promise.all([devicePreferences.read(NAME), userPreferences.read(NAME)]);
  dispatch(settingsLoaded({ ...device, ...user }));
};

const persistence = createListenerMiddleware();

persistence.startListening({
  actionCreator: settingsChanged,
  effect: (_action, { getState }) => {
    const { serverUrl, ...personal } = getState().settings;
    return Promise.all([devicePreferences.write(NAME, { serverUrl }), userPreferences.write(NAME, personal)]);
  },
});

persistence.startListening({ actionCreator: userForgotten, effect: wipeUserPreferences });

export const persistenceMiddleware = persistence.middleware;
