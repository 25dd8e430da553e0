import { existsSync } from "node:fs";
import path from "node:path";
import type { BrowserContextOptions } from "@playwright/test";
import type { Account } from "../scenarios/accounts";

const EXECUTABLE_NAMES = ["chromium", "chromium-browser", "google-chrome"];

function findOnPath(): string | undefined {
  const directories = process.env.PATH?.split(path.delimiter) ?? [];
  return EXECUTABLE_NAMES.flatMap((name) =>
    directories.map((directory) => path.join(directory, name)),
  ).find(existsSync);
}

/** Without an `executablePath`, Playwright uses the Chromium that it downloads itself. */
export const CHROMIUM_OPTIONS = {
  executablePath: process.env.CHROMIUM_PATH ?? findOnPath(),
  args: ["--disable-gpu", "--disable-quic"],
};

/** Browser storage in which `account`, if given, is already signed in. */
export function createStorageState(
  origin: string,
  account?: Account,
): BrowserContextOptions["storageState"] {
  const localStorage = account
    ? [{ name: "session", value: JSON.stringify({ token: account.token, user: account.user }) }]
    : [];
  return { cookies: [], origins: [{ origin, localStorage }] };
}

export const PHONE_VIEWPORT = { width: 390, height: 844 };
