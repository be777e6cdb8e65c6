import { createSlice } from "@reduxjs/toolkit";
import { scheduleViewsFor } from "../../constants/scheduleViews";
import { userForgotten } from "../actions";
import { settingsChanged } from "./settingsSlice";

/** What the schedule shows. A null view means the user's default, and a null day means today. */
const initialState = { view: null, day: null, teamId: null, customerId: null, boardShowsWeek: false };

const viewSlice = createSlice({
  name: "view",
  initialState,
  reducers: {
    viewChanged: (state, { payload }) => ({ ...state, ...payload }),
  },
  extraReducers: (builder) => {
    builder
      .addCase(userForgotten, () => initialState)
      .addCase(settingsChanged, (state, { payload }) => {
        if (payload.defaultView) state.view = null;
      });
  },
});

// A change of role can take away a view that was chosen earlier.
function firstOffered(state, ...wanted) {
  const offered = scheduleViewsFor(state.sync.user);
  return wanted.find((view) => offered.includes(view)) ?? offered[0];
}

export const selectDefaultView = (state) => firstOffered(state, state.settings.defaultView);
export const selectScheduleView = (state) => firstOffered(state, state.view.view, state.settings.defaultView);

export const { viewChanged } = viewSlice.actions;
export default viewSlice.reducer;
