import { expect } from "@playwright/test";

export const SIZES = {
  phone: { width: 360, height: 740 },
  tablet: { width: 1024, height: 768 },
  desk: { width: 1440, height: 900 },
};

export async function submitSignIn(page, { companyCode, email, password }) {
  await page.getByLabel("Company code").fill(companyCode);
  await page.getByLabel("E-mail").fill(email);
  await page.getByLabel("Password", { exact: true }).fill(password);
  await page.getByRole("button", { name: "Sign in", exact: true }).click();
}

/** A main tab. Its name may go on to give a count. */
export const tab = (page, name) => page.getByRole("tab", { name: new RegExp(`^${name}`) });

/**
 * Opens the app as a new device, with storage of its own, and signs `user` in unless that is null.
 * `now` sets the device's clock, which then runs on. Other options are Playwright's, for the context.
 */
export async function openDevice(browser, url, user, { size = "phone", now, onPageError, ...options } = {}) {
  const context = await browser.newContext({
    baseURL: url,
    viewport: SIZES[size],
    locale: "en-GB",
    reducedMotion: "reduce",
    ...options,
  });
  context.on("weberror", (event) => onPageError?.(event.error()));
  if (now) await context.clock.setSystemTime(now);

  const page = await context.newPage();
  await page.goto("/");
  if (user) {
    await submitSignIn(page, user);
    await expect(tab(page, "Settings")).toBeVisible({ timeout: 60_000 });
  }
  await page.evaluate(async () => void (await navigator.serviceWorker.ready));
  return Object.assign(page, {
    goOffline: () => context.setOffline(true),
    goOnline: () => context.setOffline(false),
  });
}
