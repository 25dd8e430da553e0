import { defineConfig } from "@playwright/test";
import { CHROMIUM_OPTIONS, PHONE_VIEWPORT } from "./dev/harness/chromium";

export default defineConfig({
  testDir: "e2e",
  fullyParallel: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: "list",
  use: {
    viewport: PHONE_VIEWPORT,
    locale: "en-US",
    // Far from the championships' zone, so that a time shown in the device's zone fails a test.
    timezoneId: "Asia/Tokyo",
    actionTimeout: 15_000,
    screenshot: "only-on-failure",
    launchOptions: CHROMIUM_OPTIONS,
  },
});
