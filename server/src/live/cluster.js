import { createAdapter } from "@socket.io/postgres-adapter";

/**
 * Joins Socket.IO to the other nodes on the same PostgreSQL database.
 *
 * The adapter gets connections of its own in place of the store's pool. With a pool it would publish out of
 * order, never give a lost listening connection back, and carry on as if it had missed nothing.
 *
 * @returns `untilHearing()`, which resolves while this node hears the others, and `leave()`
 */
export function joinCluster(io, engine, onError) {
  const publisher = engine.openPool({ max: 1 });
  let listener = null;
  let hasLeft = false;
  let onHearing = null;
  let hearing = new Promise((resolve) => (onHearing = resolve));

  // A revocation may go unheard from here on, so every device has to reconnect and show its token again.
  function goDeaf() {
    if (onHearing) return;
    hearing = new Promise((resolve) => (onHearing = resolve));
    for (const socket of io.of("/").sockets.values()) socket.conn.close();
  }

  async function dropListener() {
    await listener?.removeAllListeners("end").end();
  }

  async function connect() {
    await dropListener();
    // A rejection would make the adapter try again for ever.
    if (hasLeft) return new Promise(() => {});
    const client = (listener = engine.newClient());
    await client.connect();
    client.on("end", goDeaf);
    return {
      on: (event, handler) => client.on(event, handler),
      async query(listen) {
        await client.query(listen);
        onHearing?.();
        onHearing = null;
      },
      removeAllListeners() {},
      release() {},
    };
  }

  io.adapter(
    createAdapter({ connect, query: (...args) => publisher.query(...args) }, { errorHandler: onError }),
  );
  return {
    untilHearing: () => hearing,
    async leave() {
      hasLeft = true;
      await dropListener();
      // Waits its turn behind whatever is still to be published.
      await publisher.query("select 1").catch(onError);
      await publisher.end();
    },
  };
}
