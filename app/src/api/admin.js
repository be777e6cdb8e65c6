export const listDevices = async (replica) => (await replica.request({ url: "/admin/devices" })).devices;

export const endDevice = (replica, id, { wipe }) =>
  replica.request({ method: "DELETE", url: `/admin/devices/${encodeURIComponent(id)}`, params: { wipe } });

/** With no `password` the server makes one up. A new user must reach the server first, hence the sync. */
export async function setPassword(replica, userId, password) {
  await replica.sync();
  const url = `/admin/users/${encodeURIComponent(userId)}/password`;
  return (await replica.request({ method: "POST", url, data: { password } })).password;
}
