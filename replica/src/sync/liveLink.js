/** The socket. Whatever it hears, it only asks for a sync, which is where the truth comes from. */
export class LiveLink {
  socket = null;
  #token = null;

  constructor(onNudge) {
    this.onNudge = onNudge;
  }

  /** Also called after each good sync, since Socket.IO does not come back after a refusal or a server's close. */
  open(transport, token) {
    if (token !== this.#token) this.close();
    if (this.socket) {
      if (!this.socket.active) this.socket.connect();
      return;
    }
    this.#token = token;
    this.socket = transport.connect(token);
    for (const event of ["connect", "disconnect", "sync:changed", "message:new"])
      this.socket.on(event, () => this.onNudge());
  }

  /** Skips what is left of the reconnection backoff. */
  hurry() {
    if (this.socket && !this.socket.connected) this.socket.disconnect().connect();
  }

  close() {
    this.socket?.off();
    this.socket?.disconnect();
    this.socket = null;
    this.#token = null;
  }
}
