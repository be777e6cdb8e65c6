import { defineConfig } from "@playwright/test";
import { findBrowser } from "./scripts/lib/browser.js";

export default defineConfig({
  testDir: "e2e",
  globalSetup: "./e2e/support/global-setup.js",
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: "50%",
  reporter: "list",
  // Generous, because they only bound a failure: a slow machine must not become one.
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: {
    actionTimeout: 20_000,
    screenshot: "only-on-failure",
    launchOptions: { executablePath: findBrowser() },
  },
});
