import { buildApp } from "./http/app.js";
import { attachSockets } from "./live/sockets.js";

/** Serves a store over HTTP and Socket.IO. `close` finishes the requests under way; the store stays open. */
export async function startServer(store, { host, port, ...settings }) {
  const app = await buildApp(store, settings);
  await attachSockets(app);
  try {
    await app.listen({ host, port });
  } catch (error) {
    await app.close();
    throw error;
  }
  const name = host.includes(":") ? `[${host}]` : host;
  return { app, url: `http://${name}:${app.server.address().port}`, close: () => app.close() };
}
