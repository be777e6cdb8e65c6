import { Option } from "commander";
import { usingStore, wholeNumber, withStorageOptions } from "./options.js";

const LOG_LEVELS = ["silent", "error", "warn", "info"];

export const withServerOptions = (command, { logLevel }) =>
  withStorageOptions(command)
    .addOption(new Option("--host <address>", "the address to listen on").env("HOST").default("127.0.0.1"))
    .addOption(
      new Option("--port <number>", "the port to listen on").env("PORT").argParser(wholeNumber).default(4000),
    )
    .addOption(new Option("--geocoder-url <url>", "a Nominatim server of your own").env("GEOCODER_URL"))
    .addOption(
      new Option("--log-level <level>", "how much to log")
        .env("LOG_LEVEL")
        .choices(LOG_LEVELS)
        .default(logLevel),
    );

const untilAskedToStop = () =>
  new Promise((stop) => {
    process.once("SIGINT", stop).once("SIGTERM", stop);
  });

/** Serves until a signal arrives, then finishes the requests under way. */
export async function serveUntilStopped(store, { logLevel, ...options }, onReady) {
  // Loaded here, so that the other commands start without the HTTP stack.
  const [{ startServer }, { BUILT_WEB_APP }] = await Promise.all([
    import("../server.js"),
    import("../http/webApp.js"),
  ]);
  const stopped = untilAskedToStop();
  const server = await startServer(store, {
    ...options,
    logger: { level: logLevel },
    webRoot: BUILT_WEB_APP,
  });
  onReady?.(server.url);
  await stopped;
  await server.close();
}

export default function addServeCommand(program) {
  withServerOptions(program.command("serve"), { logLevel: "info" })
    .description("serve the API and the web app")
    .action((options) => usingStore(options, (store) => serveUntilStopped(store, options)));
}
