import { AUDIENCE } from "@fieldplan/domain";
import { accessOf } from "../accounts/access.js";
import { audiencesOfEntry } from "../sync/viewers.js";

const roomsOf = (companyKey, audiences) => audiences.map((audience) => `${companyKey}/${audience}`);
const deviceRoom = (deviceId) => `device/${deviceId}`;

export async function roomsOfCaller(store, { companyKey, userId, deviceId }) {
  return [
    deviceRoom(deviceId),
    ...roomsOf(companyKey, (await accessOf(store, companyKey, userId)).audiences),
  ];
}

/** Tells sockets of a commit. `io` is Socket.IO's server, or anything with its `in(rooms)` operators. */
export function announce(io, { companyKey, audiences, endedDeviceIds, rescoped, created, ledger }) {
  const within = (names) => io.in(roomsOf(companyKey, names));
  if (endedDeviceIds.length > 0) io.in(endedDeviceIds.map(deviceRoom)).disconnectSockets(true);
  for (const { userId, before, after } of rescoped) {
    const sockets = within([AUDIENCE.user(userId)]);
    sockets.socketsJoin(roomsOf(companyKey, after));
    sockets.socketsLeave(
      roomsOf(
        companyKey,
        before.filter((audience) => !after.includes(audience)),
      ),
    );
  }
  for (const entry of created.filter(({ entity }) => entity === "message")) {
    const members = audiencesOfEntry(ledger, entry);
    // An empty list of rooms would reach everyone.
    if (members.length > 0) within(members).emit("message:new", entry.record);
  }
  const concerned = [...audiences, ...rescoped.map(({ userId }) => AUDIENCE.user(userId))];
  if (concerned.length > 0) within(concerned).emit("sync:changed");
}
