import { createHash } from "node:crypto";
import { existsSync } from "node:fs";
import { copyFile, mkdir, readFile, rename, rm, writeFile } from "node:fs/promises";
import path from "node:path";
import { promisify } from "node:util";
import zlib from "node:zlib";
import { filesUnder } from "./files.js";
import { announce, APP, ROOT, runExpo } from "./process.js";

const DIST = path.join(APP, "dist");
const STAGING = path.join(APP, ".expo", "web-build");
const STAMP = ".inputs";

const INPUTS = [
  "app/App.js",
  "app/app.config.js",
  "app/babel.config.js",
  "app/index.js",
  "app/metro.config.js",
  "app/public",
  "app/src",
  "domain/src",
  "replica/src",
  "package-lock.json",
  "scripts/lib/web-build.js",
];

// The server's own routes. Every other address is a screen, which the cached app opens.
const SERVER_ROUTES = [/^\/(health|attachments|geocode|socket\.io)([/?]|$)/];

async function hashInputs() {
  const hash = createHash("sha256");
  hash.update(
    JSON.stringify(Object.entries(process.env).filter(([name]) => name.startsWith("EXPO_PUBLIC_"))),
  );
  for (const file of INPUTS.flatMap((input) => filesUnder(path.join(ROOT, input)))) {
    hash.update(`\0${path.relative(ROOT, file)}\0`).update(await readFile(file));
  }
  return hash.digest("hex");
}

async function addServiceWorker() {
  const { generateSW } = await import("workbox-build");
  const { warnings } = await generateSW({
    globDirectory: STAGING,
    globPatterns: ["**/*"],
    globIgnores: ["metadata.json"],
    swDest: path.join(STAGING, "service-worker.js"),
    navigateFallback: "/index.html",
    navigateFallbackDenylist: SERVER_ROUTES,
    // These names hold a hash of the content, so the browser's copy from a moment ago will do.
    dontCacheBustURLsMatching: /[.-][0-9a-f]{32}[.@]/,
    maximumFileSizeToCacheInBytes: 32 * 1024 * 1024,
    cleanupOutdatedCaches: true,
    clientsClaim: true,
    skipWaiting: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
    mode: "production",
  });
  // A file left out of the cache would only be missed offline, so a warning stops the build.
  if (warnings.length > 0) throw new Error(warnings.join("\n"));
}

async function precompress(file) {
  const bytes = await readFile(file);
  const [brotli, gzip] = await Promise.all([
    promisify(zlib.brotliCompress)(bytes, { params: { [zlib.constants.BROTLI_PARAM_QUALITY]: 5 } }),
    promisify(zlib.gzip)(bytes),
  ]);
  await Promise.all([writeFile(`${file}.br`, brotli), writeFile(`${file}.gz`, gzip)]);
}

/** Exports the web app to app/dist, unless what is there was built from the same sources. */
export async function ensureWebBuild() {
  const inputs = await hashInputs();
  const stamp = path.join(DIST, STAMP);
  if (existsSync(stamp) && (await readFile(stamp, "utf8")) === inputs) return;

  announce("Building the web app (about a minute, the first time)");
  await mkdir(STAGING, { recursive: true });
  await runExpo(["export", "--platform", "web", "--output-dir", STAGING]);
  await copyFile(path.join(APP, "src/assets/images/icon.png"), path.join(STAGING, "icon.png"));
  await addServiceWorker();
  const compressible = filesUnder(STAGING).filter((file) => /\.(css|html|js|ttf|wasm)$/.test(file));
  await Promise.all(compressible.map(precompress));
  await writeFile(path.join(STAGING, STAMP), inputs);

  // Swapped in last, so that a failed build leaves the previous one in service.
  await rm(DIST, { recursive: true, force: true });
  await rename(STAGING, DIST);
}
