import { spawnSync } from "node:child_process";
import { existsSync } from "node:fs";
import { installDebianPackages } from "./debian.js";
import { announce, runTool } from "./process.js";

const USUAL_PLACES = [
  "/usr/bin/chromium",
  "/usr/bin/chromium-browser",
  "/usr/bin/google-chrome",
  "/Applications/Chromium.app/Contents/MacOS/Chromium",
  "/Applications/Google Chrome.app/Contents/MacOS/Google Chrome",
  "C:\\Program Files\\Google\\Chrome\\Application\\chrome.exe",
];

// Ubuntu has a stub by Chromium's name that only asks for the snap.
const works = (file) =>
  existsSync(file) && (process.platform !== "linux" || spawnSync(file, ["--version"]).status === 0);

/** The machine's own Chromium or Chrome. Given undefined, Playwright uses its download. */
export function findBrowser() {
  return process.env.CHROMIUM_PATH ?? USUAL_PLACES.find(works);
}

export async function ensureBrowser() {
  if (findBrowser()) return;
  const { chromium } = await import("@playwright/test");
  if (existsSync(chromium.executablePath())) return;
  announce("Installing Chromium");
  if ((await installDebianPackages(["chromium"])) && findBrowser()) return;
  await runTool("@playwright/test", ["install", "chromium"]);
}
