import { once } from "node:events";
import { connect, createServer } from "node:net";
import { pipeline } from "node:stream";
import { Company } from "../../../e2e/support/company.js";
import { Server } from "../../../e2e/support/server.js";

/** One device's way to the server, which a test can cut. */
async function openLink(serverUrl) {
  const { hostname, port } = new URL(serverUrl);
  const sockets = new Set();
  let isUp = true;
  const relay = createServer((socket) => {
    if (!isUp) return socket.destroy();
    sockets.add(socket);
    pipeline(socket, connect(port, hostname), socket, () => sockets.delete(socket));
  });
  await once(relay.listen(0, hostname), "listening");

  function setUp(value) {
    isUp = value;
    if (!isUp) sockets.forEach((socket) => socket.destroy());
  }
  function close() {
    setUp(false);
    relay.close();
  }
  return { url: `http://${hostname}:${relay.address().port}`, setUp, close };
}

/** The real server, started on first use, and the real replica. */
export function createBackend() {
  let starting;
  const server = () => (starting ??= Server.start());
  return {
    createCompany: async (options) => Company.create(await server(), options),
    openLink: async () => openLink((await server()).url),
    openReplica: async (ports) => (await import("@fieldplan/replica")).openReplica(ports),
    dispose: async () => (await starting)?.dispose(),
  };
}
