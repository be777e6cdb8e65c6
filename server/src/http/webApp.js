import { existsSync } from "node:fs";
import { join, sep } from "node:path";
import { fileURLToPath } from "node:url";
import fastifyStatic from "@fastify/static";
import { Failure } from "../failure.js";

export const BUILT_WEB_APP = fileURLToPath(new URL("../../../app/dist", import.meta.url));

const isFingerprinted = (path) => path.includes(`${sep}_expo${sep}`) || path.includes(`${sep}assets${sep}`);

/** Serves the web app when it is built. Any address that a browser asks for as a page is one of its screens. */
export async function serveWebApp(app, root) {
  const isBuilt = Boolean(root) && existsSync(join(root, "index.html"));
  if (isBuilt)
    await app.register(fastifyStatic, {
      root,
      preCompressed: true,
      cacheControl: false,
      setHeaders: (response, path) =>
        response.setHeader(
          "cache-control",
          isFingerprinted(path) ? "public, max-age=31536000, immutable" : "no-cache",
        ),
    });

  app.setNotFoundHandler((request, reply) => {
    if (isBuilt && request.method === "GET" && request.headers.accept?.includes("text/html"))
      return reply.sendFile("index.html");
    throw new Failure("not_found");
  });
}
