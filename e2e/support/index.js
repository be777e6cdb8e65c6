import { test as base, expect } from "@playwright/test";
import { Company } from "./company.js";
import { openDevice } from "./device.js";
import { Server } from "./server.js";

export { expect };
export { submitSignIn, tab } from "./device.js";

export const test = base.extend({
  // For test.use({ ... }). Devices are in the company's zone unless given a timezoneId.
  timezone: ["Europe/Paris", { option: true }],
  seats: [100, { option: true }],

  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
    async ({}, use) => {
      const server = await Server.start();
      await use(server);
      await server.dispose();
    },
    { scope: "worker", timeout: 120_000 },
  ],

  company: async ({ server, timezone, seats }, use) => {
    await use(await Company.create(server, { timezone, seats }));
  },

  device: async ({ browser, server, timezone }, use) => {
    const errors = [];
    const onPageError = (error) => errors.push(error.stack ?? error.message);
    await use((user, options) =>
      openDevice(browser, server.url, user, { timezoneId: timezone, onPageError, ...options }),
    );
    await Promise.all(browser.contexts().map((context) => context.close()));
    expect(errors, "uncaught errors in the app").toEqual([]);
  },
});
