import { Server } from "socket.io";
import { authenticate } from "../accounts/devices.js";
import { Failure } from "../failure.js";
import { describeError } from "../http/errors.js";
import { receiveMessage } from "./messages.js";
import { announce, roomsOfCaller } from "./rooms.js";

const PACKET_BYTES = 64 * 1024;

export async function attachSockets(app) {
  const { store, log } = app;
  const io = new Server(app.server, {
    transports: ["websocket"],
    serveClient: false,
    maxHttpBufferSize: PACKET_BYTES,
  });
  const warn = (error) => log.warn({ error: describeError(error) }, "nodes cannot hear each other");
  const cluster = store.engine.pool && (await import("./cluster.js")).joinCluster(io, store.engine, warn);

  function failureOf(error) {
    if (error instanceof Failure) return error;
    log.error({ error: describeError(error) }, "socket event failed");
    return new Failure("internal");
  }

  async function admit(socket) {
    await cluster?.untilHearing();
    const rooms = await roomsOfCaller(store, await authenticate(store, socket.handshake.auth.token));
    for (const room of socket.rooms) if (room !== socket.id && !rooms.includes(room)) socket.leave(room);
    socket.join(rooms);
  }

  io.use((socket, next) =>
    admit(socket).then(
      () => next(),
      (error) => next(new Error(failureOf(error).code)),
    ),
  );

  io.on("connection", (socket) => {
    // A commit made during the handshake found no socket to close or to move.
    admit(socket).catch(() => socket.disconnect(true));

    // One at a time, so that messages are numbered in the order they were sent.
    let previous = Promise.resolve();
    socket.on("message:send", (...args) => {
      const acknowledge = typeof args.at(-1) === "function" ? args.pop() : () => {};
      previous = previous
        .then(() => receiveMessage(store, socket.handshake.auth.token, args[0]))
        .catch((error) => ({ status: "failed", error: failureOf(error).toJSON() }))
        .then(acknowledge);
    });
  });

  const onCommit = (commit) => announce(io, commit);
  store.events.on("commit", onCommit);
  app.addHook("preClose", async () => {
    store.events.off("commit", onCommit);
    io.engine.close();
    await io.of("/").adapter.close();
    await cluster?.leave();
  });
  return io;
}
