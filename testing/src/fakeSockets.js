import { EventEmitter } from "node:events";
import { authenticate } from "../../server/src/accounts/devices.js";
import { receiveMessage } from "../../server/src/live/messages.js";
import { announce, roomsOfCaller } from "../../server/src/live/rooms.js";

/** The part of a Socket.IO client that the replica uses, joined to the server's own room and message code. */
class FakeSocket {
  #events = new EventEmitter();
  connected = false;
  active = false;
  rooms = new Set();

  constructor(hub, line, token) {
    Object.assign(this, { hub, line, token });
  }

  on(event, listener) {
    this.#events.on(event, listener);
  }

  off() {
    this.#events.removeAllListeners();
  }

  hear(event, payload) {
    this.line.overhear(payload);
    this.#events.emit(event, payload);
  }

  connect() {
    this.active = true;
    this.hub.sockets.add(this);
    this.retry();
    return this;
  }

  /** Stands for Socket.IO's own reconnection, which goes on while the socket is active. */
  async retry() {
    if (!this.active || this.connected || this.line.offline || this.line.socketBlocked) return;
    const { store } = this.hub;
    try {
      this.rooms = new Set(await roomsOfCaller(store, await authenticate(store, this.token)));
    } catch {
      this.active = false;
    }
    this.connected = this.active;
    if (this.connected) this.hear("connect");
  }

  drop() {
    if (!this.connected) return;
    this.connected = false;
    this.hear("disconnect");
  }

  disconnect() {
    this.active = false;
    this.hub.sockets.delete(this);
    this.drop();
    return this;
  }

  timeout() {
    return {
      emitWithAck: (event, payload) =>
        this.line.carry({ url: event }, () =>
          receiveMessage(this.hub.store, this.token, JSON.parse(JSON.stringify(payload))),
        ),
    };
  }
}

export class FakeSockets {
  sockets = new Set();

  attach(store) {
    this.store = store;
    store.events.on("commit", (commit) => announce(this, commit));
  }

  open(line, token) {
    return new FakeSocket(this, line, token).connect();
  }

  of(line) {
    return [...this.sockets].filter((socket) => socket.line === line);
  }

  in(rooms) {
    const each = (act) =>
      [...this.sockets]
        .filter((socket) => socket.connected && rooms.some((room) => socket.rooms.has(room)))
        .forEach(act);
    return {
      emit: (event, payload) => each((socket) => socket.hear(event, payload)),
      disconnectSockets: () => each((socket) => socket.disconnect()),
      socketsJoin: (names) => each((socket) => names.forEach((name) => socket.rooms.add(name))),
      socketsLeave: (names) => each((socket) => names.forEach((name) => socket.rooms.delete(name))),
    };
  }
}
