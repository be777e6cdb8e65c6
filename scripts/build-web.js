import { ensureDependencies } from "./lib/dependencies.js";
import { main } from "./lib/process.js";
import { ensureWebBuild } from "./lib/web-build.js";

await main(async () => {
  await ensureDependencies();
  await ensureWebBuild();
});
