// For tests that speak the protocol themselves, to a server on a real port.
import { randomUUID } from "node:crypto";
import { io } from "socket.io-client";

/** An upsert as a device would queue it: a create, unless `baseVersion` is given. */
export const changeOf = (entity, id, fields, baseVersion = 0) => ({
  changeId: randomUUID(),
  entity,
  id,
  op: "upsert",
  baseVersion,
  fields,
  createdAt: new Date().toISOString(),
});

export async function callServer(url, { method = "GET", token, body } = {}) {
  const response = await fetch(url, {
    method,
    headers: {
      ...(token && { authorization: `Bearer ${token}` }),
      ...(body && { "content-type": "application/json" }),
    },
    body: body && JSON.stringify(body),
  });
  return { status: response.status, body: response.status === 204 ? null : await response.json() };
}

export const signInAt = (url, credentials) =>
  callServer(`${url}/auth/sign-in`, { method: "POST", body: credentials });

export const tokenAt = async (url, credentials) => (await signInAt(url, credentials)).body.token;

export const pushTo = (url, token, changes) =>
  callServer(`${url}/sync/push`, {
    method: "POST",
    token,
    body: { sentAt: new Date().toISOString(), changes },
  });

export const nextEvent = (socket, event) => new Promise((resolve) => socket.once(event, resolve));

/** Resolves to a connected socket, or rejects with the server's refusal. */
export function socketTo(url, auth, options) {
  const socket = io(url, {
    transports: ["websocket"],
    auth,
    forceNew: true,
    reconnection: false,
    ...options,
  });
  return new Promise((resolve, reject) => {
    socket.once("connect", () => resolve(socket)).once("connect_error", reject);
  });
}
