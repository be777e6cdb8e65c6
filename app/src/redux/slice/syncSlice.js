import { createSlice } from "@reduxjs/toolkit";

const sameValue = (a, b) => JSON.stringify(a) === JSON.stringify(b);

/** A mirror of `replica.status`. Its phase is "starting" until the replica is open. */
const syncSlice = createSlice({
  name: "sync",
  initialState: { phase: "starting", user: null, company: null, pending: 0, refused: 0 },
  reducers: {
    statusChanged(state, { payload: status }) {
      // An equal user or company keeps its identity, so a sync does not re-render every screen.
      for (const [key, value] of Object.entries(status)) {
        if (!sameValue(state[key], value)) state[key] = value;
      }
    },
  },
});

export const { statusChanged } = syncSlice.actions;
export default syncSlice.reducer;
