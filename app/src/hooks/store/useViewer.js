import { createSelector } from "@reduxjs/toolkit";
import { useState } from "react";
import { useSelector } from "react-redux";

const selectViewer = createSelector(
  [(state) => state.sync.user, (state) => state.sync.company],
  (user, company) => ({ user, company, zone: company?.timezone }),
);

/** Who is signed in, their company, and its time zone, by which all days are counted. */
export default function useViewer() {
  const viewer = useSelector(selectViewer);
  // A sheet or a closing screen can render once more after a sign-out, and must not meet a null user.
  const [last, setLast] = useState(viewer);
  if (viewer.user && viewer !== last) setLast(viewer);
  return viewer.user ? viewer : last;
}
