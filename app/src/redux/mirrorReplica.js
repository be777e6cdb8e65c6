import { userForgotten } from "./actions";
import { statusChanged } from "./slice/syncSlice";

/** Keeps the store in step with the replica's status. Returns the way to stop. */
export const mirrorReplica = (replica) => (dispatch, getState) => {
  const mirror = (status) => {
    // Starting signed out counts too: a background sync may have been told to wipe the device.
    const hasLeft = status.phase === "signedOut" && getState().sync.phase !== "signedOut";
    dispatch(statusChanged(status));
    if (hasLeft) dispatch(userForgotten());
  };
  mirror(replica.status);
  return replica.onStatus(() => mirror(replica.status));
};
