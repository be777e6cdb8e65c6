import compress from "@fastify/compress";
import helmet from "@fastify/helmet";
import Fastify, { LogController } from "fastify";
import { sql } from "kysely";
import { sendError } from "./errors.js";
import adminRoutes from "./routes/admin.js";
import attachmentRoutes from "./routes/attachments.js";
import authRoutes from "./routes/auth.js";
import geocodeRoutes from "./routes/geocode.js";
import syncRoutes from "./routes/sync.js";
import { serveWebApp } from "./webApp.js";

const ROUTES = [authRoutes, adminRoutes, syncRoutes, attachmentRoutes, geocodeRoutes];

const BODY_BYTES = 64 * 1024;

const CONTENT_SECURITY = {
  directives: {
    "script-src": ["'self'", "'wasm-unsafe-eval'"],
    "img-src": ["'self'", "data:", "blob:"],
    "connect-src": ["'self'", "data:", "blob:"],
    "worker-src": ["'self'", "blob:"],
    // It would break plain HTTP on localhost, and a proxy in front of the server redirects anyway.
    "upgrade-insecure-requests": null,
  },
};

// The route's pattern is logged, never the address: a query can hold what a user typed.
function logRequest(request, reply, done) {
  const { method, routeOptions, caller } = request;
  const entry = {
    method,
    route: routeOptions.url,
    status: reply.statusCode,
    ms: Math.round(reply.elapsedTime),
  };
  request.log.info({ ...entry, company: caller?.companyKey, device: caller?.deviceId }, "request");
  done();
}

async function api(app) {
  await app.register(compress, {
    encodings: ["gzip"],
    threshold: 4096,
    zlibOptions: { level: 3 },
    globalDecompression: false,
  });
  app.addHook("onRequest", (request, reply, done) => {
    reply.header("cache-control", "no-store");
    done();
  });
  app.get("/health", { logLevel: "warn" }, async () => {
    await app.store.all(sql`select 1`);
    return { status: "ok" };
  });
  for (const routes of ROUTES) await app.register(routes);
}

/** The HTTP side of the server, not yet listening. */
export async function buildApp(store, { logger = false, webRoot, ...settings } = {}) {
  const app = Fastify({
    logger,
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: BODY_BYTES,
    frameworkErrors: sendError,
    // A stray key must not fail a whole push.
    onProtoPoisoning: "remove",
    onConstructorPoisoning: "remove",
    routerOptions: { maxParamLength: 200 },
  });
  app.decorate("store", store).decorate("settings", settings).decorateRequest("caller", null);
  app.setErrorHandler(sendError).addHook("onResponse", logRequest);
  await app.register(helmet, { contentSecurityPolicy: CONTENT_SECURITY });
  await app.register(api);
  await serveWebApp(app, webRoot);
  return app;
}
