import { createSlice } from "@reduxjs/toolkit";
import { userForgotten } from "../actions";

const initialState = { defaultView: "day", serverUrl: process.env.EXPO_PUBLIC_SERVER_URL ?? "" };

const settingsSlice = createSlice({
  name: "settings",
  initialState,
  reducers: {
    settingsLoaded: (state, { payload }) => ({ ...state, ...payload }),
    settingsChanged: (state, { payload }) => ({ ...state, ...payload }),
  },
  extraReducers: (builder) => {
    builder.addCase(userForgotten, ({ serverUrl }) => ({ ...initialState, serverUrl }));
  },
});

export const { settingsChanged, settingsLoaded } = settingsSlice.actions;
export default settingsSlice.reducer;
